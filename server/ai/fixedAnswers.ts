import type { Language } from '../../contract/schooling';

export const fixedAnswers: Record<'help' | 'declined' | 'noSource', Record<Language, string>> = {
  help: {
    fr: 'Merci d’en avoir parlé. Ce que tu vis compte, et ce n’est pas ta faute. Parles-en aujourd’hui à un adulte de confiance : un proche, un enseignant ou un soignant. Si tu es en danger maintenant, rejoins un lieu sûr et demande de l’aide autour de toi. Tu peux aussi écrire à notre équipe avec « Parler à un humain » : c’est gratuit.',
    en: 'Thank you for telling me. What you are going through matters, and it is not your fault. Talk today to an adult you trust: a relative, a teacher or a health worker. If you are in danger now, get to a safe place and ask the people around you for help. You can also write to our team with “Talk to a human”. It is free.',
  },
  declined: {
    fr: 'Je ne peux pas donner de conseil médical ou juridique. Adresse-toi à un centre de santé ou à un professionnel du droit. Cette question ne t’a rien coûté, et je reste là pour tes études et ton orientation.',
    en: 'I can’t give medical or legal advice. Please ask a health centre or a legal professional. This question cost you nothing, and I’m here for your studies and your plans.',
  },
  noSource: {
    fr: 'Je n’ai pas de fiche Lonsira sur ce sujet, et je préfère ne rien inventer. Donne-moi le nom d’un métier, d’une filière ou d’une matière que tu aimes, et je chercherai avec toi. Pour une école, des frais ou une date, renseigne-toi auprès de ton établissement ou touche « Parler à un humain ». Cette réponse ne coûte aucun crédit.',
    en: 'I have no Lonsira source on this, and I would rather not make anything up. Name a career, a track or a subject that you like, and I’ll look with you. For a school, a fee or a date, ask your own school or tap “Talk to a human”. This answer costs no credits.',
  },
};
