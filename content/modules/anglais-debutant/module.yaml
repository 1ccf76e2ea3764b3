title: Anglais débutant
summary: Te présenter, faire tes achats, raconter ta journée et demander ton chemin en anglais, en partant de zéro.
kind: language
subject: english
language: fr
