name: Cinque Terre
aka: [Five Lands, Monterosso al Mare, Vernazza]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [44.1462, 9.6545]
categories: [beach, adventure]
rhythm: nature
tagline: Five villages, one cliff path
expect: >-
  Five fishing villages are wedged into a terraced coast, minutes apart by train and an hour or two by footpath.
  From April to October they are very crowded between ten and five, and there are steps everywhere. Paths close after heavy rain, and most kitchens shut in winter.
highlights: [Walking down into Vernazza, Sunset on the houses of Manarola, Fried anchovies by the harbour]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [12, 12, 15, 18, 22, 25, 29, 29, 25, 21, 16, 13]
  lowC: [5, 5, 7, 10, 14, 17, 20, 20, 17, 13, 9, 6]
  rainDays: [9, 7, 8, 9, 7, 5, 3, 4, 6, 9, 11, 9]
transport:
  mode: train
  kmh: 35
  accessMinutes: 18
  advice: "Leave the car in La Spezia or Levanto. Local trains call at all five villages, and the Cinque Terre train card covers them and the paid paths."
  links: [[Monterosso, Corniglia, train, 40], [Vernazza, Corniglia, train, 35], [Manarola, Corniglia, train, 35], [Riomaggiore, Corniglia, train, 40], [Manarola, Riomaggiore, train, 20]]
areas:
  - { name: Monterosso, at: [44.1462, 9.6545], stay: true, about: "The largest and flattest village, with proper hotels and a beach." }
  - { name: Vernazza, at: [44.1350, 9.6840], stay: true, about: "One street running down to the only natural harbour." }
  - { name: Corniglia, at: [44.1198, 9.7088], about: "The quiet one, on a cliff high above its station." }
  - { name: Manarola, at: [44.1070, 9.7285], stay: true, about: "A wine village packed onto a black rock." }
  - { name: Riomaggiore, at: [44.0992, 9.7380], about: "The southernmost, built up both sides of a ravine." }
hubs:
  - { name: Monterosso station, is: station, at: [44.1457, 9.6495], by: walk, minutes: 10, how: "Turn left along the beach and go through the tunnel to the old village." }
  - { name: Pisa Airport, is: airport, code: PSA, at: [43.6985, 10.4000], by: train, minutes: 120, how: "Take the shuttle to Pisa Centrale and a train north, usually changing at La Spezia." }
dishes:
  - { name: Monterosso anchovies, for: meal, about: "Salted, fried, stuffed or cured in lemon, often all on one plate." }
  - { name: trofie al pesto, for: meal, about: "Short hand-twisted pasta in Ligurian basil sauce." }
  - { name: sciacchetrà, for: drink, about: "A scarce amber dessert wine from dried terrace grapes." }
sights:
  - { name: Vernazza harbour, is: quarter, area: Vernazza, at: [44.1352, 9.6825], fame: 5, minutes: 70, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Boats pulled up in the village square", about: "A breakwater, a pocket of sand and a church standing in the sea." }
  - { name: Manarola viewpoint, aka: [Punta Bonfiglio], is: viewpoint, area: Manarola, at: [44.1077, 9.7259], fame: 5, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The view on all the postcards", about: "A paved path curls round the harbour to a headland with a playground." }
  - { name: Monterosso to Vernazza path, aka: [Blue Trail], is: hike, area: Monterosso, at: [44.1455, 9.6575], fame: 5, minutes: 130, tags: [nature, views, adventure], setting: outdoor, price: 2, hours: "09:00-17:00", best: morning, effort: hard,
      why: "Vineyard steps high above the sea", about: "Three and a half kilometres of narrow path with hundreds of stairs.", tip: "Closed shoes are compulsory, and on peak days it is one-way from Monterosso." }
  - { name: Riomaggiore harbour, is: quarter, area: Riomaggiore, at: [44.0985, 9.7375], fame: 4, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Tall red houses around a slipway", about: "The main street drops steeply to a cleft full of small boats." }
  - { name: Via dell'Amore, is: hike, area: Riomaggiore, at: [44.1008, 9.7358], fame: 4, minutes: 40, tags: [views], setting: outdoor, price: 2, hours: "09:00-17:00", book: required,
      why: "The only level stretch of the coast", about: "A paved cliff walk of about a kilometre towards Manarola, entered by timed slot.", tip: "Storms and rockfalls close it at short notice." }
  - { name: Corniglia village, is: quarter, area: Corniglia, at: [44.1198, 9.7085], fame: 4, minutes: 70, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "One lane ending at a sea terrace", about: "A farming village reached by some 380 steps or a shuttle bus." }
  - { name: Fegina Beach, is: beach, area: Monterosso, at: [44.1450, 9.6475], fame: 4, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The one long beach of the five", about: "Coarse sand and striped umbrellas below a ruined concrete giant." }
  - { name: Coastal ferry, is: boat, area: Monterosso, at: [44.1445, 9.6548], fame: 4, minutes: 110, tags: [views], setting: outdoor, price: 3, hours: "Apr-Oct 10:00-17:30", kids: great,
      why: "The villages as fishermen see them", about: "Scheduled boats call everywhere but Corniglia when the sea is calm." }
  - { name: Doria Castle, is: castle, area: Vernazza, at: [44.1346, 9.6817], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 1, hours: "Apr-Oct 10:00-18:00", effort: moderate,
      why: "A round tower built to spot pirates", about: "Steep alleys lead to a lookout on the rock above the harbour." }
  - { name: Capuchin Convent, is: church, area: Monterosso, at: [44.1452, 9.6535], fame: 3, minutes: 40, tags: [religion, art, views], setting: mixed, price: 0, hours: "09:00-17:00", effort: moderate,
      why: "A quiet hill between two bays", about: "The friars' church has a Crucifixion attributed to Van Dyck." }
  - { name: San Giovanni Battista, is: church, area: Monterosso, at: [44.1463, 9.6548], fame: 2, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "Stripes, and skeletons next door", about: "The Gothic parish church stands beside a burial brotherhood's oratory." }
  - { name: Volastra vineyard walk, is: hike, area: Manarola, at: [44.1080, 9.7305], fame: 3, minutes: 150, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "A thousand steps into the terraces", about: "An old stair climbs from Manarola to a hamlet among olives and vines." }
eateries:
  - { name: Ristorante Miky, area: Monterosso, at: [44.1452, 9.6468], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Apr-Oct We-Mo 12:00-14:30,19:00-22:00", book: advised, why: "Seafood pasta baked under a crust" }
  - { name: Trattoria dal Billy, area: Manarola, at: [44.1068, 9.7302], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Mar-Nov Fr-We 12:00-15:00,18:30-22:00", book: required, why: "Black pasta on terraces above the roofs" }
  - { name: Gambero Rosso, area: Vernazza, at: [44.1351, 9.6829], cuisine: [ligurian], price: 3, serves: [lunch, dinner], hours: "Apr-Oct Fr-We 12:00-15:00,19:00-21:30", why: "Baked anchovies on the harbour square" }
  - { name: Il Frantoio, area: Monterosso, at: [44.1471, 9.6549], cuisine: [bakery], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Fr-We 10:00-14:00,16:30-19:30", kids: great, why: "Focaccia by the slice for the path" }
