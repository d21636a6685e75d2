name: Cagliari
aka: [Casteddu]
depth: short
country: IT
region: europe
timeZone: Europe/Rome
at: [39.2148, 9.1140]
categories: [city, beach]
tagline: A limestone citadel among lagoons
expect: >-
  Sardinia's capital rises from its port to a walled hill, with flamingo lagoons and a long beach a bus ride away.
  The climbs are steep and the public lifts often out of order. Much closes in the early afternoon, and summer is hot and windy.
highlights: [Sunset on the ramparts of Castello, Flamingos on the old salt pans, A swim at Poetto]
bestMonths: [5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [15, 15, 17, 20, 24, 28, 31, 32, 28, 24, 19, 16]
  lowC: [6, 6, 8, 10, 13, 17, 20, 21, 18, 15, 10, 7]
  rainDays: [7, 7, 6, 7, 4, 2, 1, 1, 5, 6, 8, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 11, advice: "Walk the old quarters and take CTM bus PF or PQ to the beach. Tickets come from kiosks or the CTM app." }
areas:
  - { name: Marina, at: [39.2142, 9.1140], stay: true, about: "Restaurant lanes behind the harbour arcades." }
  - { name: Castello, at: [39.2195, 9.1163], about: "The walled upper town built by the Pisans." }
  - { name: Poetto, at: [39.2020, 9.1600], about: "The beach strip between the sea and the salt pans." }
hubs:
  - { name: Cagliari Elmas Airport, is: airport, code: CAG, at: [39.2545, 9.0605], by: train, minutes: 25, how: "Trains reach the central station in under ten minutes." }
  - { name: Cagliari station, is: station, at: [39.2160, 9.1083], by: walk, minutes: 10, how: "Cross Piazza Matteotti to the arcades of Via Roma." }
dishes:
  - { name: fregola with clams, for: meal, about: "Toasted beads of semolina in a shellfish broth." }
  - { name: culurgiones, for: meal, diets: [vegetarian], about: "Pleated dumplings of potato, pecorino and mint." }
  - { name: a seada, for: snack, about: "A fried cheese pastry drenched in honey." }
sights:
  - { name: Bastion of Saint Remy, aka: [Bastione di Saint Remy], is: viewpoint, area: Castello, at: [39.2162, 9.1165], fame: 5, minutes: 40, tags: [views, architecture], setting: outdoor, price: 0, hours: "07:00-22:00", effort: moderate,
      why: "A grand stair to a terrace over the gulf", about: "The old ramparts were turned into a promenade around 1900." }
  - { name: Poetto Beach, is: beach, area: Poetto, at: [39.2030, 9.1650], fame: 5, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Eight kilometres of shallow sea", about: "The town beach has kiosks, showers and a cycle path along its length." }
  - { name: Cagliari Cathedral, is: church, area: Castello, at: [39.2188, 9.1169], fame: 4, minutes: 35, tags: [religion, art], setting: indoor, price: 0, hours: "09:00-12:30,16:00-19:00",
      why: "A crypt carved with hundreds of rosettes", about: "Behind the Pisan-style front are baroque marbles and a pulpit made for Pisa itself." }
  - { name: National Archaeological Museum, is: museum, area: Castello, at: [39.2222, 9.1170], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 09:00-19:00",
      why: "Bronze figures of the nuraghe builders", about: "The chief collection from prehistoric and Phoenician Sardinia, in the old arsenal." }
  - { name: Bastion of Santa Croce, is: viewpoint, area: Castello, at: [39.2185, 9.1146], fame: 4, minutes: 40, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "West-facing walls by the Elephant Tower", about: "Café tables look over the roofs of Stampace to the lagoon." }
  - { name: Molentargius Park, is: nature, area: Poetto, at: [39.2085, 9.1465], fame: 4, minutes: 100, tags: [animals, nature], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great,
      why: "Wild flamingos inside the city", about: "Flat tracks cross disused salt pans where thousands of the birds nest.", tip: "There is no shade, and a bicycle helps." }
  - { name: Devil's Saddle, aka: [Sella del Diavolo], is: hike, area: Poetto, at: [39.1860, 9.1560], fame: 4, minutes: 110, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard,
      why: "White cliffs above the whole bay", about: "A stony path from Calamosca climbs through scrub to a ruined watchtower." }
  - { name: Botanical Garden, aka: [Orto Botanico], is: garden, area: Castello, at: [39.2212, 9.1100], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Cacti and Roman cisterns", about: "A sheltered university garden in the valley below the amphitheatre." }
  - { name: Sanctuary of Bonaria, is: church, area: Marina, at: [39.2083, 9.1255], fame: 3, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-11:30,16:30-18:30",
      why: "The shrine that named Buenos Aires", about: "Sailors have prayed to its Madonna since she washed ashore in 1370." }
  - { name: Piazza Yenne, is: nightlife, area: Marina, at: [39.2176, 9.1132], fame: 3, minutes: 60, tags: [nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Where the evening stroll begins", about: "Bars and ice-cream shops run from here along Corso Vittorio Emanuele." }
eateries:
  - { name: Sa Domu Sarda, area: Marina, at: [39.2170, 9.1103], cuisine: [sardinian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:45-14:30,19:45-22:30", book: advised, why: "Inland dishes such as culurgiones" }
  - { name: Trattoria Lillicu, area: Marina, at: [39.2133, 9.1142], cuisine: [sardinian, seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 13:00-15:00,20:00-23:00", why: "Fried fish at marble tables" }
  - { name: Antica Cagliari, area: Marina, at: [39.2137, 9.1134], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:30-15:00,19:30-23:00", book: advised, why: "Seafood fregola under stone vaults" }
  - { name: Antico Caffè, area: Marina, at: [39.2154, 9.1168], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], hours: "08:00-22:00", why: "Coffee below the bastion since 1855" }
