interface Brand {
  name: string;
  colour: string;
  country: string;
  maker: string;
}

function brand(name: string, colour: string, maker: string, country = 'India'): Brand {
  return { name, colour, maker, country };
}

/** Every brand and company here is invented. */
export const brands = {
  sonbali: brand('Sonbali', '#A85A0B', 'Sonbali Seeds Pvt Ltd, Karnal, Haryana'),
  haritKyari: brand('Harit Kyari', '#25803B', 'Harit Kyari Beej Co, Jalna, Maharashtra'),
  veldhoek: brand(
    'Veldhoek',
    '#14629E',
    'Imported by Veldhoek India Pvt Ltd, Bengaluru',
    'Netherlands',
  ),
  midoriha: brand(
    'Midoriha',
    '#0B7A75',
    'Imported by Midoriha Agri India Pvt Ltd, Gurugram',
    'Japan',
  ),
  bhoomiBal: brand('BhoomiBal', '#1D7A46', 'BhoomiBal Fertilizers Ltd, Kanpur, Uttar Pradesh'),
  jeevMitti: brand('JeevMitti', '#6F4A22', 'JeevMitti Organics, Indore, Madhya Pradesh'),
  talmira: brand('Talmira', '#1769AA', 'Imported by Talmira Agro India Pvt Ltd, Nashik', 'Israel'),
  fasalDhal: brand('FasalDhal', '#B72A2A', 'FasalDhal Crop Care Ltd, Ankleshwar, Gujarat'),
  feldwacht: brand('Feldwacht', '#3B3F9E', 'Imported by Feldwacht India Pvt Ltd, Thane', 'Germany'),
  halveer: brand('Halveer', '#CF3327', 'Halveer Agro Machines Ltd, Ludhiana, Punjab'),
  phuhaar: brand('Phuhaar', '#1B74C5', 'Phuhaar Pumps and Sprayers, Rajkot, Gujarat'),
  solcaro: brand('Solcaro', '#E06A12', 'Imported by Solcaro India Pvt Ltd, Coimbatore', 'Italy'),
};
export type BrandKey = keyof typeof brands;
