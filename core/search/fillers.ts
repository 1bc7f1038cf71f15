/** Words that join, ask or praise, and tell no product from another. Spelt as `wordsOf` folds them. */
export const fillers = new Set(
  `ka ke ki ko me mein se aur liye lie wala wale wali vala vale vali hai chahiye chahie chaiye
   mujhe muje hame kya kitna kitne sabse accha acchi acha achi achha achhi asli sasta sasti
   bhav kimat keemat bori marne maar mar ilaj roktham kism
   का के की को में मे से और लिए लिये वाला वाले वाली है चाहिए चाहिये
   मुझे हमें क्या कितना कितने सबसे अच्छा अच्छी अच्छे असली सस्ता सस्ती
   भाव कीमत रेट बोरी मारने मार इलाज रोकथाम किस्म
   an and for in of the to with buy want need best cheap price rate online variety`.split(/\s+/),
);
