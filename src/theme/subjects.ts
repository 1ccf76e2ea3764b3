import type { Subject } from '../../contract/schooling';
import type * as icons from '../assets/icons';

/** Each ground carries white at a contrast of 4.5 or more. */
export const subjectLooks: Record<
  Subject,
  { icon: keyof typeof icons; ground: string; accent: string }
> = {
  maths: { icon: 'radical', ground: '#12357A', accent: '#FFD700' },
  french: { icon: 'feather', ground: '#A32345', accent: '#FFC9A8' },
  english: { icon: 'languages', ground: '#5B2C9C', accent: '#FFD166' },
  science: { icon: 'microscope', ground: '#00695C', accent: '#C6F68D' },
  physics: { icon: 'atom', ground: '#0B5A78', accent: '#7FE7F5' },
  svt: { icon: 'leaf', ground: '#256B29', accent: '#E6F58C' },
  history: { icon: 'earth', ground: '#9A3F10', accent: '#FFD58A' },
  philosophy: { icon: 'lightbulb', ground: '#37306B', accent: '#F9C6E5' },
  methods: { icon: 'notebookPen', ground: '#2F4858', accent: '#F6B432' },
  economics: { icon: 'chartLine', ground: '#14594A', accent: '#FFD700' },

  mixed: { icon: 'timer', ground: '#45403A', accent: '#FFC107' },
};
