title: Anglais au BEPC
summary: Parle de l'école, des voyages, de la santé et de tes droits, avec les temps et les tournures attendus au BEPC.
kind: exam
subject: english
language: fr
grade: 9
exam: BEPC
