title: Anglais au Bac
summary: Choisis le bon temps, transforme des phrases, exprime une condition, puis comprends un texte et rédige ton avis en anglais.
kind: exam
subject: english
language: fr
grade: 12
exam: BAC
