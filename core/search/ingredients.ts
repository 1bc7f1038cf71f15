import { matchCost } from './likeness';
import { isNear, oncePerWord, toWord, type Word } from './word';

// Common names of active ingredients, many of them a slip apart in one script or the other.
const names = `abamectin emamectin ivermectin acephate acetamiprid imidacloprid thiacloprid
  thiamethoxam clothianidin dinotefuran allethrin alphamethrin bifenthrin cyfluthrin cyhalothrin
  cypermethrin decamethrin deltamethrin permethrin prallethrin pyrethrin fenvalerate carbaryl
  carbofuran carbosulfan carbendazim carboxin cartap captan captafol chlorantraniliprole
  cyantraniliprole chlorfenapyr chlorothalonil chlorpyrifos diazinon dichlorvos dicofol dimethoate
  omethoate ethion fenthion ethephon malathion parathion phorate phenthoate profenofos quinalphos
  triazophos monocrotophos fipronil flonicamid flubendiamide lufenuron novaluron propargite
  propargyl spinosad spinetoram maneb zineb mancozeb propineb metiram thiram ziram cyproconazole
  difenoconazole hexaconazole penconazole propiconazole tebuconazole tetraconazole tricyclazole
  triadimefon triadimenol metalaxyl benalaxyl alachlor butachlor metolachlor pretilachlor ametryn
  prometryn atrazine simazine metribuzin diuron linuron diquat paraquat clodinafop cyhalofop
  diclofop fenoxaprop quizalofop glyphosate glufosinate imazamox imazapic imazapyr imazethapyr
  bensulfuron halosulfuron mesosulfuron metsulfuron sulfosulfuron oxadiargyl oxadiazon
  pendimethalin`.split(/\s+/);

const ingredientNamedBy = oncePerWord((word): string | undefined => {
  const scored = names
    .map(toWord)
    .filter((name) => isNear(word, name))
    .flatMap((name) => {
      const cost = matchCost(word, name);
      return cost === null ? [] : { name: name.text, cost };
    });
  return scored.sort((a, b) => a.cost - b.cost)[0]?.name;
});

/** Whoever types one ingredient's name wants no other, however alike the two are. */
export function areOtherIngredients(one: Word, other: Word): boolean {
  const named = ingredientNamedBy(one);
  return named !== undefined && named !== (ingredientNamedBy(other) ?? named);
}
