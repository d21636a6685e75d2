name: Annecy
aka: [Lake Annecy, Lac d'Annecy]
depth: short
country: FR
region: europe
timeZone: Europe/Paris
at: [45.8992, 6.1275]
categories: [city, adventure]
tagline: Canals at the end of a clear lake
expect: "A small arcaded town sits at the outflow of a very clean mountain lake, with a cycle path and beaches round the shore. In July and August the lanes are packed and the lakeside roads barely move. Many boats, castles and gorges close from November to March."
highlights: [The island prison in the Thiou, Cycling the lake shore, Reblochon in all its forms]
bestMonths: [5, 6, 7, 9]
nights: [2, 4]
climate:
  highC: [6, 8, 13, 17, 21, 25, 27, 27, 22, 17, 10, 6]
  lowC: [-1, -1, 2, 5, 9, 13, 14, 14, 11, 7, 3, 0]
  rainDays: [10, 9, 10, 10, 12, 10, 9, 9, 9, 10, 11, 11]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 22, accessMinutes: 15, advice: "Walk in town and hire a bicycle for the lake. Shore buses are frequent only in summer.", links: [[Lovagny, Old Town, taxi, 25], [Lovagny, Lakefront, taxi, 25], [Talloires, Old Town, bus, 45]] }
areas:
  - { name: Old Town, at: [45.8988, 6.1260], stay: true, about: "Arcades and canals below the castle." }
  - { name: Lakefront, at: [45.9020, 6.1370], stay: true, about: "Lawns and bathing places round the north end of the lake." }
  - { name: Talloires, aka: [Menthon], at: [45.8520, 6.2070], about: "Villages under the cliffs of the east shore." }
  - { name: Lovagny, at: [45.8970, 6.0440], about: "Farmland ten kilometres to the west." }
hubs:
  - { name: Annecy station, is: station, at: [45.9020, 6.1215], by: walk, minutes: 10, how: "Trains and coaches stop just north of the old town." }
  - { name: Geneva Airport, is: airport, code: GVA, at: [46.2305, 6.1090], by: bus, minutes: 85, how: "Coaches cross the border several times a day, so carry a passport." }
dishes:
  - { name: tartiflette, for: meal, about: "Potato, bacon and onion baked under half a reblochon." }
  - { name: féra, for: meal, about: "A delicate whitefish from the Alpine lakes." }
  - { name: génépi, for: drink, about: "A liqueur of mountain wormwood, taken after cheese." }
sights:
  - { name: Old Town canals, aka: [Vieille Ville], is: quarter, area: Old Town, at: [45.8986, 6.1255], fame: 5, minutes: 75, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Pastel houses standing in the stream", about: "Footbridges and covered passages join the quays to Rue Sainte-Claire." }
  - { name: Lake Annecy cruise, is: boat, area: Lakefront, at: [45.8985, 6.1305], fame: 5, minutes: 70, tags: [views, nature], setting: mixed, price: 2, hours: "Feb 10-Dec 14:00-16:00; Apr-Sep 10:30-18:00", kids: great,
      why: "Castles and peaks from the water", about: "An hour's circuit reaches the narrows at Duingt." }
  - { name: Palais de l'Île, is: museum, area: Old Town, at: [45.8986, 6.1272], fame: 4, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:30-12:00,14:00-17:00",
      why: "A prison shaped like a ship", about: "Cells and a courtroom survive on an islet in the canal." }
  - { name: Annecy Castle, aka: [Château d'Annecy], is: castle, area: Old Town, at: [45.8975, 6.1260], fame: 3, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "We-Mo 10:30-12:00,14:00-17:00", effort: moderate,
      why: "Alpine paintings above the roofs", about: "The counts of Geneva's seat also explains the life of the lake." }
  - { name: Pont des Amours, aka: [Jardins de l'Europe, Le Pâquier], is: park, area: Lakefront, at: [45.9003, 6.1315], fame: 4, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Wooden boats under plane trees", about: "An iron footbridge joins a shady garden to a great lakeside lawn." }
  - { name: Old Town market, is: market, area: Old Town, at: [45.8985, 6.1240], fame: 4, minutes: 50, tags: [food], setting: outdoor, price: 0, hours: "Tu,Fr,Su 07:00-13:00", best: morning,
      why: "Farm cheeses along the arcades", about: "Stalls of tomme and dried sausage take up every bridge." }
  - { name: Lakeside cycle path, aka: [Voie Verte], is: activity, area: Lakefront, at: [45.8950, 6.1340], fame: 4, minutes: 170, tags: [sport, nature], setting: outdoor, price: 2, hours: "Mar-Oct 09:00-18:00", daylight: true, kids: great, effort: moderate,
      why: "A flat ride on an old railway", about: "Hire shops at Les Marquisats are twelve kilometres from Duingt." }
  - { name: Albigny beach, aka: [Plage d'Albigny], is: beach, area: Lakefront, at: [45.9060, 6.1500], fame: 3, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "Jun-Sep 09:00-20:00", kids: great,
      why: "Free swimming from the grass", about: "Shallow water here reaches about 23°C in high summer." }
  - { name: Gorges du Fier, is: nature, area: Lovagny, at: [45.8970, 6.0435], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 1, hours: "Mar 15-Oct 15 09:30-17:15", kids: great,
      why: "A catwalk bolted inside a chasm", about: "The walkway of 1869 hangs 25 metres over the river." }
  - { name: Château de Menthon, aka: [Château de Menthon-Saint-Bernard], is: castle, area: Talloires, at: [45.8637, 6.2037], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 2, hours: "May-Sep We-Su 14:00-18:00",
      why: "Turrets held by one family for ages", about: "Tours take in the library, the kitchens and the story of St Bernard." }
  - { name: Talloires bay, is: viewpoint, area: Talloires, at: [45.8410, 6.2120], fame: 3, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The view that Cézanne painted", about: "An old abbey faces a cove sheltered by the Roc de Chère." }
  - { name: Basilica of the Visitation, is: church, area: Old Town, at: [45.8925, 6.1275], fame: 2, minutes: 30, tags: [religion, views], setting: mixed, price: 0, hours: "09:00-12:00,14:00-18:00", effort: moderate,
      why: "A quiet terrace over the town", about: "Pilgrims come for the tomb of St Francis de Sales." }
eateries:
  - { name: Le Fréti, area: Old Town, at: [45.8984, 6.1245], cuisine: [savoyard], price: 2, serves: [dinner], diets: [vegetarian], hours: "19:00-22:30", book: advised,
      why: "Raclette scraped from the half wheel" }
  - { name: L'Étage, area: Old Town, at: [45.9010, 6.1268], cuisine: [savoyard], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:00,18:30-22:00",
      why: "Fondue upstairs on Rue du Pâquier" }
  - { name: Brasserie des Européens, area: Old Town, at: [45.8997, 6.1288], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:30",
      why: "Steak tartare by the town hall" }
  - { name: Glacier des Alpes, area: Old Town, at: [45.8981, 6.1272], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "Mar-Oct 12:00-19:00", kids: great,
      why: "The cone with the longest queue" }
