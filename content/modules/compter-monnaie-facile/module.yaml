title: Compter la monnaie, pas à pas
summary: Tu apprends à compter ton argent, à payer et à vérifier ta monnaie. Les phrases sont courtes.
kind: grade
subject: maths
language: fr
grade: 3
adapted: true
