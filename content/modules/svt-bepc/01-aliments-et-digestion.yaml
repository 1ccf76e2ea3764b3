- id: aliments-batisseurs
  prompt: Quels aliments sont riches en protides ?
  options:
    - wrong: Le manioc
    - right: Le poisson
    - wrong: L'huile de palme
    - right: Le niébé
  explanation: >-
    Le poisson et le niébé sont des aliments bâtisseurs : les protides peuvent être d'origine animale ou végétale. Le manioc apporte surtout des glucides, et l'huile des lipides.
- id: devenir-des-protides
  prompt: Quels nutriments la digestion des protides fournit-elle ?
  options:
    - right: Des acides aminés
    - wrong: Des acides gras
    - wrong: Des sucres simples
    - wrong: Des sels minéraux
  explanation: >-
    Les protides sont découpés en acides aminés. Les acides gras viennent des lipides, et le glucose vient de l'amidon.
- id: lieu-absorption
  prompt: Dans quel organe la plupart des nutriments passent-ils dans le sang ?
  options:
    - wrong: L'estomac
    - wrong: Le gros intestin
    - right: L'intestin grêle
    - wrong: Le pancréas
  explanation: >-
    Les villosités de l'intestin grêle offrent une grande surface, riche en vaisseaux. L'estomac sert surtout à brasser les aliments et à commencer la digestion des protides.
- id: salive-bouillie
  prompt: On mélange de l'amidon cuit et de la salive bouillie, à 37 °C. Une heure après, l'amidon est toujours là. Pourquoi ?
  options:
    - wrong: Le mélange est resté trop froid.
    - right: L'ébullition a détruit l'enzyme.
    - wrong: La salive digère seulement les lipides.
    - wrong: L'amidon cuit ne se digère pas.
  explanation: >-
    Une forte chaleur détruit l'amylase de façon définitive. Avec de la salive fraîche, 37 °C serait la bonne température.
- id: manque-iode
  prompt: Quelle maladie un manque d'iode peut-il provoquer ?
  options:
    - wrong: Le kwashiorkor
    - wrong: Le paludisme
    - wrong: Le scorbut
    - right: Le goitre
  explanation: >-
    Sans assez d'iode, la glande thyroïde, située dans le cou, grossit : c'est le goitre. Le kwashiorkor est lié au manque de protides.
