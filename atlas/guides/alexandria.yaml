name: Alexandria
aka: [Al-Iskandariyya]
depth: short
country: EG
region: africa
timeZone: Africa/Cairo
at: [31.2005, 29.8990]
categories: [city]
tagline: Old cafés over a buried capital
expect: "Cleopatra's city lies mostly under the streets or the harbour, and the Greek and Italian one that followed is flaking in the salt air. Come for fish, coffee houses and a few strange Roman remains. The beaches are packed in summer and not very clean, and winter brings real storms."
highlights: [The library's sloping reading room, Catacombs where Anubis wears Roman armour, Grilled fish in Anfushi]
bestMonths: [4, 5, 9, 10, 11]
nights: [1, 3]
climate:
  highC: [18, 19, 21, 24, 27, 29, 30, 31, 30, 28, 24, 20]
  lowC: [9, 9, 11, 14, 17, 21, 23, 24, 22, 18, 15, 11]
  rainDays: [8, 6, 3, 1, 0, 0, 0, 0, 0, 1, 4, 7]
transport: { mode: taxi, kmh: 19, accessMinutes: 7, advice: "Uber avoids arguments over the fare. Cross the Corniche by the underpasses, as drivers do not stop." }
areas:
  - { name: Raml, at: [31.2000, 29.9020], stay: true, about: "The European centre on the Eastern Harbour." }
  - { name: Anfushi, at: [31.2080, 29.8830], about: "Fishermen's streets out to the fort." }
  - { name: Karmouz, at: [31.1810, 29.8950], about: "A poor quarter over the oldest ruins." }
  - { name: Stanley, at: [31.2370, 29.9550], about: "Seaside suburbs to the east." }
  - { name: Montaza, at: [31.2860, 30.0160], about: "The royal park at the end of the Corniche." }
hubs:
  - { name: Misr station, is: station, at: [31.1930, 29.9060], by: walk, minutes: 15, how: "Stay on past Sidi Gaber, then follow Nabi Daniel Street to the sea." }
  - { name: Borg El Arab Airport, is: airport, code: HBE, at: [30.9300, 29.6960], by: taxi, minutes: 65, how: "It is far out in the desert, so book a car." }
dishes:
  - { name: kebda Iskandarani, for: snack, about: "Liver fried with chilli and garlic, in a soft roll." }
  - { name: singari fish, for: meal, about: "Split open and baked under tomato and peppers." }
  - { name: Alexandrian ful, for: meal, diets: [vegetarian, vegan], about: "Broad beans with tahini, lime and chopped salad." }
sights:
  - { name: Bibliotheca Alexandrina, is: landmark, area: Raml, at: [31.2089, 29.9092], fame: 5, minutes: 120, tags: [architecture, art, history], setting: indoor, price: 1, hours: "Su-Th 10:00-17:00; Sa 10:00-14:00",
      why: "A tilted disc of terraced desks", about: "Antiquities and manuscript museums lie beneath the reading room." }
  - { name: Citadel of Qaitbay, is: castle, area: Anfushi, at: [31.2139, 29.8856], fame: 5, minutes: 75, tags: [history, views], setting: mixed, price: 1, hours: "09:00-17:00", kids: great,
      why: "Built from the fallen lighthouse", about: "A Mamluk sultan raised it on the site of the Pharos in 1477." }
  - { name: Catacombs of Kom El Shoqafa, is: ruins, area: Karmouz, at: [31.1786, 29.8929], fame: 5, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "09:00-16:30", effort: moderate,
      why: "Egyptian gods in Roman dress", about: "A spiral stair winds down to tombs reputedly found by a falling donkey." }
  - { name: Graeco-Roman Museum, is: museum, area: Raml, at: [31.1992, 29.9068], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "An Apis bull and painted figurines", about: "It reopened in 2023 after eighteen years of work." }
  - { name: Pompey's Pillar, aka: [Serapeum], is: ruins, area: Karmouz, at: [31.1825, 29.8964], fame: 4, minutes: 45, tags: [history], setting: outdoor, price: 1, hours: "09:00-16:30",
      why: "One granite shaft among the flats", about: "It honours Diocletian and stands over the tunnels of a lost temple." }
  - { name: Kom el-Dikka, aka: [Roman Theatre], is: ruins, area: Raml, at: [31.1947, 29.9040], fame: 3, minutes: 50, tags: [history], setting: outdoor, price: 1, hours: "09:00-16:30",
      why: "Lecture halls of the ancient schools", about: "A villa on the site keeps its mosaic birds." }
  - { name: Montaza Gardens, aka: [Montaza Palace], is: garden, area: Montaza, at: [31.2860, 30.0160], fame: 4, minutes: 100, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-20:00", kids: great,
      why: "King Farouk's pines and coves", about: "The turreted summer palace is seen from outside only." }
  - { name: Abu al-Abbas al-Mursi Mosque, is: mosque, area: Anfushi, at: [31.2057, 29.8822], fame: 3, minutes: 30, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-20:00; Fr 14:30-20:00",
      why: "Cream domes for an Andalusian saint", about: "Italian architects designed the octagonal hall." }
  - { name: Royal Jewelry Museum, is: museum, area: Stanley, at: [31.2408, 29.9632], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 1, hours: "09:00-16:00",
      why: "Tiaras and a gold chess set", about: "The princess's tiled bathrooms rival the jewels." }
  - { name: Cavafy Museum, is: museum, area: Raml, at: [31.1968, 29.9012], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-16:00", kids: dull,
      why: "The Greek poet's last flat", about: "He liked its position between a brothel, a church and a hospital." }
  - { name: Eastern Harbour Corniche, is: viewpoint, area: Raml, at: [31.2015, 29.8990], fame: 4, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Roast corn on the sea wall", about: "The Ptolemies' palaces lie under the water in front." }
  - { name: Stanley Bridge, is: landmark, area: Stanley, at: [31.2350, 29.9487], fame: 2, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Brides and anglers under four towers", about: "It spans a bay ringed with old bathing cabins." }
eateries:
  - { name: Mohamed Ahmed, area: Raml, at: [31.1995, 29.9005], cuisine: [egyptian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "07:00-23:00",
      why: "The city's best-known beans" }
  - { name: Greek Club, aka: [White and Blue], area: Anfushi, at: [31.2115, 29.8835], cuisine: [greek, seafood], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", book: advised,
      why: "Squid and beer over the fishing boats" }
  - { name: Fish Market, area: Anfushi, at: [31.2040, 29.8850], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:30-23:30",
      why: "Point at the ice, sit by the window" }
  - { name: Délices, area: Raml, at: [31.2000, 29.8992], cuisine: [bakery, cafe], price: 2, serves: [breakfast, snack], hours: "08:00-23:00", kids: great,
      why: "A Greek patisserie of 1922" }
