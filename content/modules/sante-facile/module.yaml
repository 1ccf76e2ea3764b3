title: Ma santé, pas à pas
summary: Tu apprends à te laver les mains, à boire une eau sûre, à bien manger et à éviter le paludisme.
kind: grade
subject: science
language: fr
grade: 5
adapted: true
