name: Verona
aka: [Vérone]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [45.4410, 10.9960]
categories: [city]
tagline: Roman stones in a bend of the Adige
expect: >-
  Verona fits a Roman amphitheatre, pink marble streets and four great churches into a loop of river that you can walk in a day.
  Juliet's courtyard is a crush and her story a fiction. Rooms cost most on summer opera nights, and the civic museums close on Mondays.
highlights: [The stone tiers of the Arena, Sunset from Castel San Pietro, A spritz in Piazza delle Erbe]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [7, 9, 15, 19, 24, 28, 31, 30, 25, 19, 12, 7]
  lowC: [-1, 0, 4, 8, 13, 17, 19, 19, 15, 10, 5, 0]
  rainDays: [5, 5, 5, 9, 9, 8, 5, 6, 6, 8, 8, 6]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 15, accessMinutes: 10, advice: "Nearly everything is within a 20-minute walk. Buses between the station and Piazza Bra take bank cards." }
areas:
  - { name: Città Antica, at: [45.4420, 10.9970], stay: true, about: "The Roman and medieval core inside the river bend." }
  - { name: Veronetta, at: [45.4455, 11.0040], about: "The student bank, climbing to cypresses and old walls." }
  - { name: San Zeno, at: [45.4420, 10.9800], about: "A villagey quarter of taverns around its basilica." }
hubs:
  - { name: Verona Airport, aka: [Villafranca], is: airport, code: VRN, at: [45.4020, 10.9060], by: bus, minutes: 35, how: "A shuttle runs to Porta Nuova station, where city buses go on to the Arena." }
  - { name: Verona Porta Nuova, is: station, at: [45.4290, 10.9825], by: bus, minutes: 15, how: "Take a bus to Piazza Bra, or walk there in 20 minutes." }
dishes:
  - { name: risotto all'Amarone, for: meal, about: "Rice cooked purple in the strongest Valpolicella wine." }
  - { name: bollito con pearà, for: meal, about: "Boiled meats with a peppery sauce of bread and marrow." }
  - { name: a risino, for: snack, diets: [vegetarian], about: "An oval breakfast tart filled with rice pudding." }
sights:
  - { name: Verona Arena, aka: [Arena di Verona], is: ruins, area: Città Antica, at: [45.4390, 10.9944], fame: 5, minutes: 60, tags: [history, architecture, music], setting: outdoor, price: 2, hours: "Tu-Su 09:00-19:00; Jun-Sep Tu-Su 09:00-15:00", kids: great, effort: moderate, book: advised,
      why: "A Roman amphitheatre still in use", about: "Built in the first century, it stages opera from June to early September.", tip: "Visits end early on performance days." }
  - { name: Juliet's House, aka: [Casa di Giulietta], is: landmark, area: Città Antica, at: [45.4419, 10.9986], fame: 5, minutes: 45, tags: [history], setting: mixed, price: 2, hours: "Tu-Su 09:00-19:00", best: morning, book: required,
      why: "The balcony everyone comes for", about: "A medieval house given its famous balcony in the 20th century." }
  - { name: Piazza delle Erbe, is: square, area: Città Antica, at: [45.4431, 10.9972], fame: 5, minutes: 40, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Frescoed houses on the Roman forum", about: "Stalls and café tables surround a fountain and the lion of Venice." }
  - { name: Castelvecchio, is: castle, area: Città Antica, at: [45.4397, 10.9880], fame: 4, minutes: 90, tags: [art, history, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Old masters in a river fortress", about: "The della Scala stronghold, refitted as a museum by Carlo Scarpa, beside a battlemented bridge." }
  - { name: Castel San Pietro, is: viewpoint, area: Veronetta, at: [45.4478, 11.0029], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The whole river bend below you", about: "A barracks terrace reached by steps or a short funicular." }
  - { name: Basilica of San Zeno, aka: [San Zeno Maggiore], is: church, area: San Zeno, at: [45.4425, 10.9792], fame: 4, minutes: 50, tags: [religion, art, architecture], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 13:30-17:00",
      why: "Bronze doors and a Mantegna altarpiece", about: "A striped Romanesque abbey church with a ceiling like a ship's keel." }
  - { name: Torre dei Lamberti, is: viewpoint, area: Città Antica, at: [45.4430, 10.9978], fame: 4, minutes: 40, tags: [views], setting: mixed, price: 1, hours: "11:00-18:00", kids: great,
      why: "A lift up the tallest tower", about: "The 84-metre civic bell tower looks straight down on the market square." }
  - { name: Ponte Pietra, is: landmark, area: Città Antica, at: [45.4478, 11.0000], fame: 4, minutes: 20, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A Roman bridge fished from the river", about: "Blown up in 1945, it was put back together from its own stones." }
  - { name: Sant'Anastasia, is: church, area: Città Antica, at: [45.4451, 10.9997], fame: 3, minutes: 35, tags: [religion, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 13:30-17:00",
      why: "Painted vaults and Pisanello's St George", about: "The largest church in town, where two crouching figures carry the holy water." }
  - { name: Giardino Giusti, is: garden, area: Veronetta, at: [45.4432, 11.0066], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Cypresses, a grotto and a hedge maze", about: "A Renaissance garden that rises to a lookout on top of a stone mask." }
  - { name: Roman Theatre, aka: [Teatro Romano], is: ruins, area: Veronetta, at: [45.4470, 11.0017], fame: 3, minutes: 60, tags: [history, views], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00", effort: moderate,
      why: "Hillside seats older than the Arena", about: "A convent above the stage displays local mosaics and bronzes." }
  - { name: Piazza dei Signori, is: square, area: Città Antica, at: [45.4435, 10.9982], fame: 3, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Dante's statue and Gothic tombs", about: "The rulers' square, with their spiky monuments behind railings just beyond it." }
eateries:
  - { name: Antica Bottega del Vino, area: Città Antica, at: [45.4417, 10.9959], cuisine: [italian], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-23:00", book: advised, why: "Amarone risotto over a vast cellar" }
  - { name: Trattoria Al Pompiere, area: Città Antica, at: [45.4417, 10.9978], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:00,19:30-22:00", book: advised, why: "Dozens of hams and cheeses cut to order" }
  - { name: Osteria al Duca, area: Città Antica, at: [45.4435, 10.9995], cuisine: [italian], price: 2, serves: [lunch, dinner], hours: "Mo,We-Sa 12:00-14:30,19:00-22:00", why: "Horse stew and polenta at set prices" }
  - { name: Pizzeria Du de Cope, area: Città Antica, at: [45.4423, 10.9962], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:15-14:30,19:00-22:30", kids: great, why: "Wood-fired pizza in a tiled room" }
