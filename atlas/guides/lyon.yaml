name: Lyon
aka: [Lyons, Lione]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [45.7620, 4.8335]
categories: [city]
tagline: Two rivers, two hills and a long lunch
expect: "Lyon grew rich on silk and spends the proceeds at table. Renaissance lanes and Roman theatres face a grand peninsula across the Saône. The cooking leans on offal and cream, and many good kitchens close on Sundays, Mondays and in August."
highlights: [Hidden passages in Vieux Lyon, Pike quenelles in a bouchon, The city from Fourvière]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [7, 9, 14, 17, 22, 26, 28, 28, 23, 18, 11, 8]
  lowC: [1, 1, 4, 7, 11, 15, 17, 17, 13, 10, 5, 2]
  rainDays: [9, 8, 8, 9, 10, 8, 7, 7, 7, 10, 10, 9]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: metro, kmh: 24, accessMinutes: 11, advice: "Tap a bank card on the metro, trams and funiculars. Ride up both hills and walk down.", links: [[Fourvière, Vieux Lyon, cable-car, 15], [Fourvière, Presqu'île, cable-car, 25]] }
areas:
  - { name: Presqu'île, at: [45.7620, 4.8335], stay: true, about: "The peninsula of shops and squares between the Rhône and the Saône." }
  - { name: Vieux Lyon, at: [45.7625, 4.8272], stay: true, about: "A strip of Renaissance houses on the right bank." }
  - { name: Fourvière, at: [45.7610, 4.8210], about: "The steep hill where the Romans founded the city." }
  - { name: Croix-Rousse, at: [45.7740, 4.8320], about: "The silk weavers' hill, with tall windows and long stairs." }
  - { name: Left Bank, at: [45.7600, 4.8550], about: "Flat, later districts east of the Rhône." }
hubs:
  - { name: Lyon-Saint Exupéry Airport, is: airport, code: LYS, at: [45.7210, 5.0760], by: tram, minutes: 55, how: "The Rhônexpress tram takes half an hour to Part-Dieu." }
  - { name: Lyon Part-Dieu, is: station, at: [45.7606, 4.8595], by: metro, minutes: 22, how: "Take metro B and change at Charpennes or Saxe-Gambetta." }
dishes:
  - { name: quenelle de brochet, for: meal, about: "A puffed pike dumpling in crayfish sauce." }
  - { name: salade lyonnaise, for: meal, about: "Frisée with bacon, croutons and a poached egg." }
  - { name: pink praline tart, for: snack, about: "Crushed sugared almonds melted with cream." }
sights:
  - { name: Vieux Lyon traboules, aka: [Vieux Lyon], is: quarter, area: Vieux Lyon, at: [45.7622, 4.8272], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "09:00-19:00",
      why: "Short cuts through Renaissance houses", about: "Doors such as 54 Rue Saint-Jean open on passages and stair towers where people still live." }
  - { name: Fourvière Basilica, aka: [Basilica of Notre-Dame de Fourvière], is: church, area: Fourvière, at: [45.7623, 4.8222], fame: 5, minutes: 60, tags: [religion, views], setting: mixed, price: 0, hours: "08:00-19:00; Su 12:30-17:00",
      why: "Gold mosaics and a view to the Alps", about: "A four-towered church of the 1870s stands on the lip of the hill." }
  - { name: Roman theatres, aka: [Ancient Theatre of Fourvière], is: ruins, area: Fourvière, at: [45.7597, 4.8200], fame: 4, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "07:00-19:00", kids: great, effort: moderate,
      why: "Stone tiers from the capital of Gaul", about: "A theatre and a smaller odeon still host a festival in June and July." }
  - { name: Les Halles Paul Bocuse, is: market, area: Left Bank, at: [45.7630, 4.8505], fame: 4, minutes: 60, tags: [food], setting: indoor, price: 0, hours: "Tu-Sa 08:00-19:00; Su 08:00-13:00", best: morning,
      why: "The chefs' own suppliers", about: "Some fifty traders sell Bresse chickens, sausages and oysters to eat on the spot." }
  - { name: Museum of Fine Arts, aka: [Musée des Beaux-Arts de Lyon], is: gallery, area: Presqu'île, at: [45.7670, 4.8336], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 1, hours: "We-Mo 10:30-18:00",
      why: "Egypt to Matisse in an abbey", about: "Seventy rooms surround a cloister garden off Place des Terreaux." }
  - { name: Parc de la Tête d'Or, is: park, area: Left Bank, at: [45.7745, 4.8500], fame: 4, minutes: 100, tags: [nature, animals], setting: outdoor, price: 0, hours: "06:30-20:30", kids: great, everyDay: true,
      why: "A lake, glasshouses and free giraffes", about: "The city's big park includes a zoo and three rose gardens." }
  - { name: Musée des Confluences, is: museum, area: Presqu'île, at: [45.7327, 4.8180], fame: 4, minutes: 120, tags: [science, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:30-18:30", kids: great,
      why: "A mammoth inside a steel cloud", about: "Natural history and anthropology are mixed at the point where the rivers join." }
  - { name: Croix-Rousse slopes, aka: [Cour des Voraces], is: quarter, area: Croix-Rousse, at: [45.7722, 4.8340], fame: 3, minutes: 70, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Stairways of the rebel weavers", about: "Start at the boulevard market and descend past workshops to the town hall." }
  - { name: Cinema and Miniature Museum, is: museum, area: Vieux Lyon, at: [45.7618, 4.8274], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Film props and tiny rooms", about: "Original creatures and costumes fill a 16th-century inn." }
  - { name: Lyon Cathedral, aka: [Cathédrale Saint-Jean], is: church, area: Vieux Lyon, at: [45.7608, 4.8270], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "Tu-Sa 09:30-18:00; Su,Mo 14:00-18:00",
      why: "A medieval astronomical clock", about: "The building shifts from Romanesque at the east end to Gothic at the west." }
  - { name: Lumière Museum, aka: [Institut Lumière], is: museum, area: Left Bank, at: [45.7451, 4.8706], fame: 3, minutes: 75, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:30",
      why: "Where the first film was shot", about: "The family villa shows the brothers' cameras and reels from 1895." }
  - { name: Fresque des Lyonnais, is: landmark, area: Presqu'île, at: [45.7681, 4.8281], fame: 3, minutes: 15, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Famous citizens on painted balconies", about: "Thirty figures, from Claudius to Bocuse, cover a blind wall by the Saône." }
  - { name: Rhône banks, aka: [Berges du Rhône], is: nightlife, area: Left Bank, at: [45.7590, 4.8410], fame: 3, minutes: 60, tags: [nightlife, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Barge bars facing floodlit domes", about: "A former car park has become a long promenade opposite the Hôtel-Dieu." }
eateries:
  - { name: Brasserie Georges, area: Presqu'île, at: [45.7482, 4.8283], cuisine: [french], price: 2, serves: [lunch, dinner], hours: "11:30-23:00", kids: great,
      why: "Sauerkraut in a vast art deco hall" }
  - { name: Café des Fédérations, area: Presqu'île, at: [45.7663, 4.8320], cuisine: [lyonnais], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:30-22:00", book: advised,
      why: "Pork in every form on checked cloths" }
  - { name: Daniel et Denise Saint-Jean, area: Vieux Lyon, at: [45.7615, 4.8260], cuisine: [lyonnais], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:00-21:30", book: advised,
      why: "Prize-winning pâté en croûte" }
  - { name: Café Comptoir Abel, area: Presqu'île, at: [45.7540, 4.8260], cuisine: [lyonnais], price: 3, serves: [lunch, dinner], hours: "12:00-14:00,19:30-22:00", book: advised,
      why: "Quenelles in dark panelled rooms" }
  - { name: Terre Adélice, area: Vieux Lyon, at: [45.7632, 4.8282], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian, vegan], hours: "13:00-19:00",
      why: "A hundred organic ices and sorbets" }
