import errors from '../../../contract/errors/en.json';
import account from './account.json';
import ai from './ai.json';
import chat from './chat.json';
import common from './common.json';
import exam from './exam.json';
import files from './files.json';
import guidance from './guidance.json';
import home from './home.json';
import learning from './learning.json';
import me from './me.json';
import money from './money.json';
import school from './school.json';

export default {
  account,
  ai,
  chat,
  common,
  errors,
  exam,
  files,
  guidance,
  home,
  learning,
  me,
  money,
  school,
};
