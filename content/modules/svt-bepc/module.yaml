title: SVT au BEPC
summary: Explique la digestion, le sang et la circulation, protège ta santé et comprends comment garder un sol fertile.
kind: exam
subject: svt
language: fr
grade: 9
exam: BEPC
