name: Palermo
aka: [Palerme]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [38.1170, 13.3605]
categories: [city]
tagline: Gold mosaics and shouting markets
expect: >-
  Arab, Norman and Spanish rulers each left their buildings in Sicily's capital, and some still stand beside wartime ruins.
  Street food is cheap and evenings are spent outdoors. Traffic is rough, rubbish piles up in side streets, and July and August are very hot.
highlights: [The gold walls of the Palatine Chapel, Chickpea fritters at Ballarò, Monreale's cloister above the valley]
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [15, 15, 17, 19, 23, 27, 30, 31, 27, 24, 20, 16]
  lowC: [9, 9, 10, 12, 16, 20, 23, 24, 21, 18, 14, 11]
  rainDays: [10, 9, 8, 6, 3, 2, 1, 2, 5, 8, 9, 11]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 13, accessMinutes: 15, advice: "The two main streets are largely closed to cars and the centre is walkable. Buses are slow and irregular; buy tickets at a tobacconist, and take the 806 for Mondello or the 389 for Monreale." }
areas:
  - { name: Old Town, aka: [Centro Storico], at: [38.1157, 13.3615], stay: true, about: "Four old quarters meeting at the Quattro Canti." }
  - { name: Monreale, at: [38.0818, 13.2920], about: "A cathedral town on the slope south-west of the city." }
  - { name: Mondello, at: [38.2000, 13.3270], about: "The seaside suburb beyond Monte Pellegrino." }
hubs:
  - { name: Palermo Airport, aka: [Falcone Borsellino Airport, Punta Raisi], is: airport, code: PMO, at: [38.1865, 13.1045], by: bus, minutes: 55, how: "Coaches run half-hourly to Politeama and the station; the train takes about an hour." }
  - { name: Palermo Centrale, is: station, at: [38.1097, 13.3673], by: walk, minutes: 15, how: "Walk up Via Maqueda or Via Roma." }
dishes:
  - { name: an arancina, for: snack, about: "A fried rice ball filled with ragù, or with ham and cheese." }
  - { name: pasta con le sarde, for: meal, about: "Bucatini with sardines, wild fennel, raisins and pine nuts." }
  - { name: pane e panelle, for: snack, diets: [vegetarian, vegan], about: "Chickpea fritters in a sesame roll with lemon." }
sights:
  - { name: Palatine Chapel, aka: [Cappella Palatina, Norman Palace, Palazzo dei Normanni], is: palace, area: Old Town, at: [38.1111, 13.3534], fame: 5, minutes: 100, tags: [art, history, architecture], setting: indoor, price: 2, hours: "Mo-Sa 08:30-16:30", best: morning, book: advised,
      why: "Greek mosaics under an Arab ceiling", about: "Roger II's private chapel, inside the palace where Sicily's parliament sits.", tip: "The royal apartments usually close from Tuesday to Thursday." }
  - { name: Monreale Cathedral, is: church, area: Monreale, at: [38.0819, 13.2921], fame: 5, minutes: 110, tags: [art, religion, architecture], setting: indoor, price: 2, hours: "Mo-Sa 09:00-12:45,14:30-17:00; Su 14:30-17:00",
      why: "The Bible told in acres of gold", about: "Twelfth-century mosaics cover the nave, and no two capitals in the cloister match." }
  - { name: Ballarò Market, is: market, area: Old Town, at: [38.1112, 13.3620], fame: 5, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-16:00; Su 08:00-13:00", best: morning,
      why: "Swordfish, smoke and sung prices", about: "The oldest and loudest of the street markets runs through the Albergheria quarter." }
  - { name: Palermo Cathedral, is: church, area: Old Town, at: [38.1143, 13.3561], fame: 4, minutes: 60, tags: [architecture, religion, views], setting: mixed, price: 0, hours: "Mo-Sa 09:00-18:00; Su 16:00-18:00",
      why: "Emperors' tombs and a roof walk", about: "Every century added something; the nave is free and the tombs and roof are ticketed." }
  - { name: Quattro Canti, is: square, area: Old Town, at: [38.1157, 13.3615], fame: 4, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A crossroads built like a stage set", about: "Four curved baroque fronts, with the nude statues of the Pretoria fountain round the corner." }
  - { name: Martorana, aka: [Santa Maria dell'Ammiraglio], is: church, area: Old Town, at: [38.1148, 13.3629], fame: 4, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "Tu-Sa 10:00-13:00",
      why: "Byzantine mosaics at close range", about: "An admiral's church of 1143, next to the three red domes of San Cataldo." }
  - { name: Teatro Massimo, is: landmark, area: Old Town, at: [38.1202, 13.3578], fame: 4, minutes: 45, tags: [music, architecture], setting: indoor, price: 2, hours: "09:30-15:30",
      why: "Tour Italy's biggest opera house", about: "Guides show the royal box and the steps where the last Godfather film ends." }
  - { name: Mondello Beach, is: beach, area: Mondello, at: [38.1990, 13.3290], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Shallow water between two headlands", about: "Pale sand with an art nouveau bathing pier, packed with sunbeds in summer." }
  - { name: Capuchin Catacombs, aka: [Catacombe dei Cappuccini], is: landmark, area: Old Town, at: [38.1118, 13.3393], fame: 3, minutes: 45, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-12:30,15:00-17:00; Su 09:00-12:30", kids: no,
      why: "The dead, dressed and standing", about: "Corridors of mummified citizens arranged by sex and profession." }
  - { name: Palazzo Abatellis, is: gallery, area: Old Town, at: [38.1167, 13.3712], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "Tu-Sa 09:00-18:30; Su 09:00-13:00", kids: dull,
      why: "Antonello's Virgin in a blue veil", about: "Sicily's medieval art collection includes a wall-sized Triumph of Death." }
  - { name: Palermo Botanical Garden, aka: [Orto botanico di Palermo], is: garden, area: Old Town, at: [38.1128, 13.3737], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "A fig tree the size of a building", about: "Palms, bottle-shaped kapok trees and lily ponds laid out from 1789." }
  - { name: Vucciria, is: nightlife, area: Old Town, at: [38.1176, 13.3640], fame: 3, minutes: 60, tags: [nightlife, food], setting: outdoor, price: 0, hours: "19:00-01:00", best: evening, kids: dull,
      why: "Grills and plastic cups until late", about: "The old meat market has become an open-air bar around Piazza Caracciolo." }
eateries:
  - { name: Antica Focacceria San Francesco, area: Old Town, at: [38.1164, 13.3661], cuisine: [sicilian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", why: "Spleen rolls and panelle since 1834" }
  - { name: Ferro di Cavallo, area: Old Town, at: [38.1178, 13.3617], cuisine: [sicilian], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:00,19:30-22:30", why: "Noisy, cheap and in the family since 1944" }
  - { name: Bisso Bistrot, area: Old Town, at: [38.1160, 13.3613], cuisine: [sicilian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-23:00", why: "Caponata in a former bookshop" }
  - { name: I Segreti del Chiostro, area: Old Town, at: [38.1153, 13.3630], cuisine: [bakery], price: 1, serves: [snack], hours: "10:00-17:30", kids: great, why: "Cannoli to nuns' recipes, in a convent" }
