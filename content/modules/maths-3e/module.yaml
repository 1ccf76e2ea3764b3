title: Mathématiques 3e
summary: Des racines carrées aux cônes, apprends à calculer, à démontrer et à résoudre les problèmes de l'année du BEPC.
kind: grade
subject: maths
language: fr
grade: 9
exam: BEPC
