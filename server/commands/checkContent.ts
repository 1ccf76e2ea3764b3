import { readGuidance } from '../content/guidance/read';
import { formatProblems } from '../content/problems';
import { readCurriculum } from '../content/read';

const folder = process.argv[2] ?? 'content';
const { modules, problems } = await readCurriculum(folder);
readGuidance(folder, problems);

if (problems.length) {
  console.error(`${formatProblems(problems)}\n\nProblems: ${problems.length}`);
  process.exitCode = 1;
} else {
  const lessons = modules.flatMap(module => module.lessons);
  const questions = modules.flatMap(module => module.quizzes).flatMap(quiz => quiz.questions);
  console.log(
    `No problems in ${modules.length} modules, ${lessons.length} lessons and ${questions.length} questions`,
  );
}
