export const sampleUser = fields => ({
  id: 'awa',
  phone: '+22671482093',
  email: null,
  role: 'pupil',
  name: 'Awa Traoré',
  country: 'BF',
  grade: 9,
  lmdLevel: null,
  targetExam: 'BEPC',
  language: 'en',
  a11y: { largeText: false, highContrast: false, audio: false, extraTime: false },
  creditBalance: 0,
  referralCode: 'ABCD2345',
  createdAt: '2026-10-01T08:00:00.000Z',
  ...fields,
});

const lessonId = 'fractions.moitie';
const quizId = `${lessonId}.quiz`;

export const samplePack = () => ({
  module: {
    id: 'fractions',
    version: 1,
    title: 'Les fractions',
    summary: 'Partager en parts égales.',
    kind: 'grade',
    subject: 'maths',
    language: 'fr',
    grade: 9,
    exam: 'BEPC',
    lmdLevel: null,
    adapted: false,
    creditCost: 0,
    lessonCount: 1,
    questionCount: 2,
  },
  lessons: [
    {
      id: lessonId,
      moduleId: 'fractions',
      order: 1,
      title: 'La moitié',
      bodyMarkdown: 'On partage en **deux** parts égales.',
      mediaKeys: [],
    },
  ],
  quizzes: [
    {
      id: quizId,
      title: 'La moitié',
      lessonId,
      questions: [
        {
          id: 'fractions.dix',
          type: 'single',
          prompt: 'Quelle est la moitié de dix ?',
          options: ['Deux', 'Cinq'],
          correct: [1],
          explanation: 'Cinq et cinq font dix.',
        },
        {
          id: 'fractions.egales',
          type: 'multi',
          prompt: 'Quelles fractions valent un demi ?',
          options: ['2/4', '2/3', '3/6'],
          correct: [0, 2],
          explanation: 'Le dénominateur est le double du numérateur.',
        },
      ].map(question => ({ ...question, parentId: quizId, lessonId })),
    },
  ],
  media: [],
  maths: { glyphs: [], formulas: {} },
});
