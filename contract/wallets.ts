export interface Wallet {
  id: string;
  name: string;
  /** How its network's numbers start. It has none if it isn't a network, or if numbers are portable. */
  prefix?: RegExp;
}

const orange = { id: 'orange', name: 'Orange Money' };
const mtn = { id: 'mtn', name: 'MTN MoMo' };
const moov = { id: 'moov', name: 'Moov Money' };
const airtel = { id: 'airtel', name: 'Airtel Money' };
const yas = { id: 'yas', name: 'Mixx by Yas' };
const wave = { id: 'wave', name: 'Wave' };

const markets: Record<string, Wallet[]> = {
  BF: [
    { ...orange, prefix: /^([0567][4-7]|4[4-6])/ },
    { ...moov, prefix: /^(0[1-3]|[567][0-3])/ },
    { id: 'telecel', name: 'Telecel Money', prefix: /^(58|[67][89])/ },
    wave,
  ],
  BJ: [mtn, moov, { id: 'celtiis', name: 'Celtiis Cash' }],
  CI: [{ ...orange, prefix: /^07/ }, { ...mtn, prefix: /^05/ }, { ...moov, prefix: /^01/ }, wave],
  SN: [orange, wave, yas, { id: 'expresso', name: 'E-Money' }],
  TG: [yas, moov],
  ML: [
    { ...orange, prefix: /^(7|8[2-5]|9[0-4]|200)/ },
    { ...moov, prefix: /^(6|89|9[5-9]|2079|217)/ },
    wave,
  ],
  // Niger's 76 is in use, but its network is not published.
  NE: [
    { ...airtel, prefix: /^(7[67]|[89][6-9])/ },
    { ...moov, prefix: /^(7[46]|[89][45])/ },
    { id: 'zamani', name: 'Zamani Cash', prefix: /^(23|7[06]|[89][0-2])/ },
  ],
  GN: [
    { ...orange, prefix: /^6[12]/ },
    { ...mtn, prefix: /^66/ },
  ],
  CM: [mtn, orange],
  GA: [
    { ...airtel, prefix: /^7[467]/ },
    { ...moov, prefix: /^6[01256]/ },
  ],
  CG: [
    { ...mtn, prefix: /^06/ },
    { ...airtel, prefix: /^0[45]/ },
  ],
  TD: [
    { ...airtel, prefix: /^[68]/ },
    { ...moov, prefix: /^[39]/ },
  ],
  CD: [
    { id: 'vodacom', name: 'M-Pesa', prefix: /^8[1236]/ },
    { ...airtel, prefix: /^9[6-9]/ },
    { ...orange, prefix: /^8[0459]/ },
    { id: 'africell', name: 'Afrimoney', prefix: /^9[01]/ },
  ],
};

export function walletsIn(country: string): Wallet[] {
  return markets[country] ?? [];
}

export function findWallet(country: string, id: string): Wallet | undefined {
  return walletsIn(country).find(wallet => wallet.id === id);
}
