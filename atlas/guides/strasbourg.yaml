name: Strasbourg
aka: [Straßburg, Strassburg, Estrasburgo]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [48.5822, 7.7480]
categories: [city]
tagline: Half-timbered, half German, all Alsace
expect: "Strasbourg's old town is an island of timber houses under one pink spire, with a Prussian quarter and the European institutions beyond. It is compact and made for bicycles. Rooms are scarce in weeks when the Parliament sits, and the Christmas market brings crushing crowds from late November."
highlights: [The cathedral front in evening light, Locks and gables in Petite France, Tarte flambée with riesling]
bestMonths: [5, 6, 9, 10, 12]
nights: [2, 3]
climate:
  highC: [5, 7, 12, 17, 21, 25, 27, 26, 22, 16, 9, 6]
  lowC: [0, 0, 3, 6, 10, 13, 15, 15, 11, 7, 3, 1]
  rainDays: [9, 8, 9, 9, 11, 10, 10, 10, 8, 10, 10, 10]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 10, advice: "Walk the island and take a tram to the European quarter. Validate tickets on the platform before boarding." }
areas:
  - { name: Grande Île, at: [48.5822, 7.7490], stay: true, about: "The old town, enclosed by arms of the river Ill." }
  - { name: Petite France, at: [48.5805, 7.7410], stay: true, about: "The tanners' and millers' corner of the island." }
  - { name: European quarter, at: [48.5940, 7.7700], about: "Glass assemblies and a park north-east of the German new town." }
hubs:
  - { name: Strasbourg station, is: station, at: [48.5850, 7.7345], by: walk, minutes: 16, how: "Walk straight ahead over the canal, or take tram A or D." }
  - { name: Strasbourg Airport, aka: [Entzheim], is: airport, code: SXB, at: [48.5445, 7.6275], by: train, minutes: 35, how: "Local trains take about ten minutes to the main station." }
dishes:
  - { name: tarte flambée, for: meal, about: "Paper-thin dough with cream, onion and bacon." }
  - { name: choucroute, for: meal, about: "Sauerkraut cooked in wine under a heap of pork." }
  - { name: kougelhopf, for: snack, diets: [vegetarian], about: "A fluted raisin brioche crowned with almonds." }
sights:
  - { name: Strasbourg Cathedral, is: church, area: Grande Île, at: [48.5818, 7.7503], fame: 5, minutes: 55, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 08:30-11:15,12:45-17:45; Su 14:00-17:15",
      why: "Once the world's tallest building", about: "Sandstone tracery rises 142 metres outside, and an astronomical clock ticks within." }
  - { name: Petite France canals, aka: [Petite France], is: quarter, area: Petite France, at: [48.5810, 7.7415], fame: 5, minutes: 65, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Tanners' houses over the millraces", about: "The open lofts were for drying hides, and a small bridge still swings aside for boats." }
  - { name: Batorama boat tour, is: boat, area: Grande Île, at: [48.5805, 7.7525], fame: 4, minutes: 80, tags: [views, history], setting: mixed, price: 2, hours: "11:00-17:00", kids: great, book: advised,
      why: "Through two locks and round the island", about: "Glass-roofed boats continue out to the European Parliament." }
  - { name: Cathedral platform, is: viewpoint, area: Grande Île, at: [48.5814, 7.7505], fame: 4, minutes: 50, tags: [views], setting: outdoor, price: 1, hours: "10:00-13:00,13:30-17:15", effort: hard,
      why: "Steep roofs and the Black Forest", about: "Some 330 steps reach the spot where a second spire was never built." }
  - { name: Vauban Dam, aka: [Barrage Vauban], is: viewpoint, area: Petite France, at: [48.5796, 7.7380], fame: 4, minutes: 25, tags: [views, history], setting: mixed, price: 0, hours: "08:30-16:00",
      why: "The towers of the Ponts Couverts", about: "A roof terrace tops a barrier designed to flood attackers." }
  - { name: Palais Rohan, is: palace, area: Grande Île, at: [48.5810, 7.7523], fame: 3, minutes: 100, tags: [art, history], setting: indoor, price: 2, hours: "Mo,We-Fr 10:00-13:00,14:00-18:00; Sa,Su 10:00-18:00",
      why: "Three museums in a cardinal's palace", about: "Archaeology is in the cellar, state rooms above it and old masters at the top." }
  - { name: Musée de l'Œuvre Notre-Dame, is: museum, area: Grande Île, at: [48.5808, 7.7513], fame: 3, minutes: 70, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Fr 10:00-13:00,14:00-18:00; Sa,Su 10:00-18:00", kids: dull,
      why: "The cathedral's original statues", about: "The masons' lodge also keeps Romanesque glass and medieval building plans." }
  - { name: Museum of Modern and Contemporary Art, aka: [MAMCS], is: gallery, area: Petite France, at: [48.5795, 7.7360], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 1, hours: "Tu-Fr 10:00-13:00,14:00-18:00; Sa,Su 10:00-18:00",
      why: "Arp and Doré, both born here", about: "A glass nave beside the dam leads to rooms running from Monet onwards." }
  - { name: European Parliament, is: landmark, area: European quarter, at: [48.5975, 7.7685], fame: 3, minutes: 80, tags: [history, architecture], setting: indoor, price: 0, hours: "Mo-Sa 09:30-12:00,13:00-17:00", book: advised,
      why: "See the debating chamber", about: "Visits need a passport or identity card and change during plenary weeks." }
  - { name: Parc de l'Orangerie, is: park, area: European quarter, at: [48.5915, 7.7745], fame: 3, minutes: 60, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Storks nesting along the avenues", about: "The oldest park in the city has a boating lake and playgrounds." }
  - { name: Neustadt, aka: [Place de la République], is: quarter, area: Grande Île, at: [48.5872, 7.7540], fame: 3, minutes: 45, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The Kaiser's showpiece district", about: "Germany built this palace, library and university after annexing Alsace in 1871." }
  - { name: Hospices wine cellar, aka: [Cave Historique des Hospices de Strasbourg], is: landmark, area: Grande Île, at: [48.5770, 7.7490], fame: 2, minutes: 30, tags: [food, history], setting: indoor, price: 0, hours: "Mo-Fr 08:30-12:00,13:30-17:30; Sa 09:00-12:30",
      why: "A cask of wine from 1472", about: "Patients once paid the hospital in vineyards, and growers still age wine beneath it." }
eateries:
  - { name: Maison Kammerzell, area: Grande Île, at: [48.5820, 7.7497], cuisine: [alsatian], price: 3, serves: [lunch, dinner], hours: "12:00-14:00,19:00-22:00", book: advised,
      why: "Fish choucroute in a carved house" }
  - { name: Chez Yvonne, area: Grande Île, at: [48.5828, 7.7493], cuisine: [alsatian], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,18:30-22:00", book: advised,
      why: "The winstub of visiting statesmen" }
  - { name: Maison des Tanneurs, area: Petite France, at: [48.5812, 7.7412], cuisine: [alsatian], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,19:00-21:30",
      why: "Sauerkraut over the water" }
  - { name: Binchstub, area: Grande Île, at: [48.5845, 7.7495], cuisine: [alsatian], price: 2, serves: [dinner], diets: [vegetarian], hours: "19:00-23:00",
      why: "Tartes flambées with farm cheeses" }
