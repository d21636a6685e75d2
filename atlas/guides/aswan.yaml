name: Aswan
aka: [Assuan]
depth: short
country: EG
region: africa
timeZone: Africa/Cairo
at: [24.0900, 32.8960]
categories: [city]
tagline: Sails between granite and dunes
expect: "The Nile is at its loveliest here, split by boulders and islands with desert running down to the water. Nubian villages give the town a slower manner than Luxor. Nearly every sight involves haggling for a boat, and Abu Simbel needs a separate long day."
highlights: [Arriving at Philae by boat, A felucca round the islands, Painted houses in a Nubian village]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [23, 26, 30, 35, 39, 41, 42, 42, 40, 36, 29, 25]
  lowC: [9, 11, 15, 20, 24, 26, 27, 27, 25, 22, 15, 11]
  rainDays: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]
transport:
  mode: taxi
  kmh: 30
  accessMinutes: 7
  advice: "Public ferries cross to Elephantine and the west bank for small change. Have a taxi wait at the Philae marina and the dam."
  links: [[Town, Nile islands, ferry, 20], [Town, West bank, ferry, 25], [Nile islands, West bank, ferry, 25], [Town, Gharb Soheil, ferry, 40], [Nile islands, Gharb Soheil, ferry, 35], [West bank, Gharb Soheil, ferry, 45], [The dams, Nile islands, ferry, 50], [The dams, West bank, ferry, 55], [Town, Garden island, ferry, 25], [Nile islands, Garden island, ferry, 20], [West bank, Garden island, ferry, 20], [Gharb Soheil, Garden island, ferry, 40], [The dams, Garden island, ferry, 55]]
areas:
  - { name: Town, at: [24.0880, 32.8950], stay: true, about: "The Corniche and souq on the east bank." }
  - { name: Nile islands, at: [24.0890, 32.8875], stay: true, about: "Car-free Elephantine and the islets round it." }
  - { name: West bank, at: [24.0990, 32.8830], about: "Sand slopes with tombs and a monastery." }
  - { name: Gharb Soheil, at: [24.0540, 32.8660], about: "A Nubian village by the cataract." }
  - { name: The dams, at: [24.0020, 32.8820], about: "The lake between the old and new barrages." }
  - { name: Garden island, at: [24.0937, 32.8868], about: "A strip of palms behind Elephantine." }
hubs:
  - { name: Aswan Airport, is: airport, code: ASW, at: [23.9670, 32.8240], by: taxi, minutes: 35, how: "The road into town crosses the old dam." }
  - { name: Aswan station, is: station, at: [24.0995, 32.9000], by: walk, minutes: 15, how: "It stands at the north end of the souq." }
dishes:
  - { name: Nile perch tagen, for: meal, about: "Lake Nasser fish baked with tomato and cumin." }
  - { name: ta'ameya, for: snack, diets: [vegetarian, vegan], about: "Green falafel made from broad beans." }
  - { name: karkadeh, for: drink, diets: [vegetarian, vegan], about: "Deep red hibiscus, hot or iced." }
sights:
  - { name: Philae Temple, aka: [Philae temple complex], is: ruins, area: The dams, at: [24.0340, 32.8865], fame: 5, minutes: 140, tags: [history, architecture], setting: outdoor, price: 2, hours: "07:00-16:00", best: morning, kids: great,
      why: "Isis's temple, moved to higher ground", about: "It was cut up and rebuilt on a new island in the 1970s.", tip: "The boat from the marina is paid separately; agree a return fare with waiting." }
  - { name: Felucca round the islands, is: boat, area: Town, at: [24.0890, 32.8945], fame: 5, minutes: 90, tags: [views, nature], setting: outdoor, price: 2, daylight: true, hours: "09:00-18:30", best: sunset, kids: great,
      why: "Tack among boulders and kingfishers", about: "A steady north wind makes this the best sailing on the river." }
  - { name: Nubian Museum, is: museum, area: Town, at: [24.0795, 32.8892], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "The land that Lake Nasser drowned", about: "It follows Nubia from rock art through the kings of Kush to resettlement." }
  - { name: Nubian village, is: quarter, area: Gharb Soheil, at: [24.0540, 32.8660], fame: 4, minutes: 90, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "09:00-19:00",
      why: "Domed houses in blue and yellow", about: "It lives off visitors, and the boat ride through the cataract is half the point." }
  - { name: Unfinished Obelisk, is: ruins, area: Town, at: [24.0770, 32.8955], fame: 4, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "07:00-16:00", effort: moderate,
      why: "A thousand tonnes, abandoned for a crack", about: "Marks of the stone pounders cover the quarry." }
  - { name: Aswan High Dam, aka: [Aswan Dam], is: landmark, area: The dams, at: [23.9706, 32.8775], fame: 3, minutes: 30, tags: [science, views], setting: outdoor, price: 1, hours: "07:00-16:00",
      why: "The wall that ended the Nile flood", about: "A concrete lotus nearby thanks the Soviet Union." }
  - { name: Ruins of Abu, aka: [Elephantine], is: ruins, area: Nile islands, at: [24.0850, 32.8865], fame: 3, minutes: 75, tags: [history], setting: outdoor, price: 1, hours: "08:00-16:00",
      why: "The stair that measured the river", about: "Egypt's frontier town has temples to the ram god Khnum and a Nilometer." }
  - { name: Aswan Botanical Garden, aka: [Kitchener's Island], is: garden, area: Garden island, at: [24.0937, 32.8868], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "08:00-16:30",
      why: "A general's island of tropical trees", about: "Only a hired boat gets you there, even from Elephantine." }
  - { name: Tombs of the Nobles, aka: [Qubbet el-Hawa], is: ruins, area: West bank, at: [24.1020, 32.8890], fame: 3, minutes: 80, tags: [history, views], setting: mixed, price: 1, hours: "07:00-16:00", effort: hard,
      why: "Governors' graves high in the dune", about: "The small dome above them overlooks the whole valley." }
  - { name: Monastery of St Simeon, is: ruins, area: West bank, at: [24.0947, 32.8757], fame: 2, minutes: 75, tags: [history, religion], setting: outdoor, price: 1, hours: "08:00-16:00", effort: moderate,
      why: "A Coptic fortress alone in the sand", about: "Walk or ride a camel up from the landing." }
  - { name: Aswan souq, is: market, area: Town, at: [24.0950, 32.8995], fame: 3, minutes: 55, tags: [shopping, food], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "Sand-roasted peanuts and baskets", about: "The market runs one block in from the river." }
  - { name: Archangel Michael Cathedral, is: church, area: Town, at: [24.0828, 32.8905], fame: 2, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "10:00-18:00; Fr,Su 13:00-18:00",
      why: "Modern Coptic icons and inlaid wood", about: "Guards check passports at the gate." }
eateries:
  - { name: El Masry, area: Town, at: [24.0925, 32.8980], cuisine: [egyptian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:00",
      why: "Kofta and pigeon just off the souq" }
  - { name: Chef Khalil, area: Town, at: [24.0980, 32.9000], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "12:00-22:30",
      why: "Fish by weight near the station" }
  - { name: El Dokka, area: Town, at: [24.0842, 32.8897], cuisine: [nubian], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "12:00-22:00",
      why: "Clay-pot stews, by the house launch", tip: "Its free boat leaves from the south end of the Corniche." }
