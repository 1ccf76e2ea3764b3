import errors from '../../../contract/errors/fr.json';
import account from './account.json';
import ai from './ai.json';
import chat from './chat.json';
import common from './common.json';
import exam from './exam.json';
import family from './family.json';
import files from './files.json';
import guidance from './guidance.json';
import help from './help.json';
import home from './home.json';
import learning from './learning.json';
import legal from './legal.json';
import me from './me.json';
import money from './money.json';
import revision from './revision.json';
import school from './school.json';

export default {
  account,
  ai,
  chat,
  common,
  errors,
  exam,
  family,
  files,
  guidance,
  help,
  home,
  learning,
  legal,
  me,
  money,
  revision,
  school,
};
