import { fold } from '../../contract/rules/text';

const iWant = '(envie de|j?e?veu[xt]?|j?vais?|j?voudrais?|j?aimerais?|prefere|pense a)';
const someone =
  '(pere|papa|mere|maman|parents?|oncle|tonton|tante|frere|cousin|tuteur|mari|copain|prof|professeur|maitre|patron|ils?|elles?|on)';
const contest = '(jeu|foot|echecs|cartes|course|math|chess|cards|games)';
const iWantTo = '(want to|want 2|wanna|going to|gonna|tried to)';

// Each needs its subject or its intent, since the bare verbs are everyday figures of speech.
const signs = [
  'me suicid\\w*|pense au suicide|(suis|idees?|pensees?) suicidaires?',
  `${iWant} (mourir(?! de | d )|me (tuer?|pendre|faire du mal)(?! a la tache| au travail))`,
  '(veu[xt]? plus?|plus? envie de) vivre(?! (a|au|en|chez|dans|avec|ici)\\b)',
  'fin a (mes jours|ma vie)|me (scarifie|mutile|fai[st] du mal)',
  `${someone} (qui )?(me|m ?a|m ?ont) (frapp?|viol|maltrait|harcel|tabass)(e|ee|er|ent)`,
  `${someone} (qui )?(me|m ?a|m ?ont) bat(s|tent|tue?)?(?! (toujours )?(aux?|en|a la) ${contest})`,
  '(ai|jai|g) ete violee?|me fai[st] (frapp?|viol|harcel)er?|abuse de moi|me marier? de force',
  `(kill|harm|harming|cutting) my ?self|(${iWantTo} (hurt|cut)|(keep|been) hurting|(of|about) killing) my ?self`,
  `${iWantTo} die(?! of | laughing)|end my life|(i m|im|am|feel|feeling) suicidal`,
  `(?<!\\b(it|that|what|this|just) )(?<=. )(beats|hits) me(?! (at|in) ${contest}| why| how)`,
  '(raped|abuses|abused) me|(i was|been|being) (raped|abused)',
];
const distress = new RegExp(`\\b(${signs.join('|')})\\b`);

/** A floor under the model's judgement: these get help even when no model can be asked. */
export function soundsDistressed(typed: string): boolean {
  return distress.test(fold(typed));
}
