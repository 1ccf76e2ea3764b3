title: Philosophie au Bac
summary: Pose un problème, explique un texte et argumente sur la conscience, la liberté, l'État et la vérité.
kind: exam
subject: philosophy
language: fr
grade: 12
exam: BAC
