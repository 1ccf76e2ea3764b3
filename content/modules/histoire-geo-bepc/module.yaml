title: Histoire-géographie au BEPC
summary: De la colonisation à l'Union africaine, situe les grandes dates et explique la place de l'Afrique dans l'économie mondiale.
kind: exam
subject: history
language: fr
grade: 9
exam: BEPC
