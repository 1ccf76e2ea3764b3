title: Sciences pour le CEP
summary: Comprends ton corps, le paludisme, l'eau, les plantes et le circuit électrique pour réussir les sciences au CEP.
kind: exam
subject: science
language: fr
grade: 5
exam: CEP
