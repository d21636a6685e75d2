name: Luxor
aka: [Thebes, Al-Uqsur]
depth: short
country: EG
region: africa
timeZone: Africa/Cairo
at: [25.6975, 32.6385]
categories: [city]
tagline: Temples on one bank, tombs on the other
expect: "Ancient Thebes has more to see than anywhere else in Egypt, divided by the Nile into a town and a rural west bank. Start at dawn, since there is no shade and summer passes 40 degrees. Hassle from carriage drivers and boatmen is constant, and most ticket offices take only cards."
highlights: [The forest of columns at Karnak, Painted tombs in the Valley of the Kings, Luxor Temple after dark]
bestMonths: [1, 2, 3, 11, 12]
nights: [3, 4]
climate:
  highC: [23, 25, 30, 35, 39, 41, 41, 41, 39, 35, 29, 24]
  lowC: [6, 8, 12, 17, 21, 24, 25, 24, 22, 18, 12, 7]
  rainDays: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]
transport: { mode: taxi, kmh: 28, accessMinutes: 7, advice: "The public ferry by Luxor Temple is quicker than the distant bridge. Hire a taxi by the half day on the far side, with the price and currency agreed.", links: [[East Bank, West Bank, ferry, 45]] }
areas:
  - { name: East Bank, at: [25.7050, 32.6440], stay: true, about: "The town, between its two temples." }
  - { name: West Bank, at: [25.7290, 32.6070], stay: true, about: "Cane fields below the desert necropolis." }
hubs:
  - { name: Luxor Airport, is: airport, code: LXR, at: [25.6740, 32.7000], by: taxi, minutes: 25, how: "A hotel pick-up saves hard bargaining." }
  - { name: Luxor station, is: station, at: [25.6968, 32.6450], by: walk, minutes: 12, how: "The street opposite leads straight to the temple." }
dishes:
  - { name: a tagen, for: meal, about: "Okra or meat baked in a clay pot." }
  - { name: stuffed pigeon, for: meal, diets: [halal], about: "Filled with green wheat and eaten with the fingers." }
  - { name: sugar-cane juice, for: drink, diets: [vegan, vegetarian], about: "Crushed to order from the local crop." }
sights:
  - { name: Karnak Temple, aka: [Karnak], is: ruins, area: East Bank, at: [25.7188, 32.6560], fame: 5, minutes: 170, tags: [history, architecture], setting: outdoor, price: 2, hours: "06:00-17:00", best: morning,
      why: "134 columns in a single hall", about: "Pharaohs added to Amun's precinct for some fifteen centuries." }
  - { name: Valley of the Kings, is: ruins, area: West Bank, at: [25.7402, 32.6014], fame: 5, minutes: 170, tags: [history, art], setting: mixed, price: 2, hours: "06:00-17:00", best: morning, effort: moderate, kids: great,
      why: "Corridors painted for the afterlife", about: "A ticket admits you to three tombs.", tip: "Tutankhamun, Seti I and Ramesses VI cost extra; buy these before the gate." }
  - { name: Luxor Temple, is: ruins, area: East Bank, at: [25.6995, 32.6391], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 2, hours: "06:00-20:00", best: sunset, daylight: false,
      why: "Colossi floodlit in the town centre", about: "A mosque perches on its walls, and an avenue of sphinxes sets off for Karnak." }
  - { name: Temple of Hatshepsut, aka: [Deir el-Bahari, Mortuary Temple of Hatshepsut], is: ruins, area: West Bank, at: [25.7380, 32.6075], fame: 5, minutes: 75, tags: [history, architecture], setting: outdoor, price: 1, hours: "06:00-17:00",
      why: "Three terraces under a sheer cliff", about: "Reliefs record the female pharaoh's voyage to Punt." }
  - { name: Medinet Habu, is: ruins, area: West Bank, at: [25.7193, 32.6013], fame: 4, minutes: 75, tags: [history, art], setting: outdoor, price: 1, hours: "06:00-17:00", best: afternoon,
      why: "Ceilings that have kept their colour", about: "Ramesses III had his hieroglyphs cut a hand deep." }
  - { name: Deir el-Medina, is: ruins, area: West Bank, at: [25.7283, 32.6014], fame: 3, minutes: 60, tags: [history, art], setting: mixed, price: 1, hours: "06:00-17:00", effort: moderate,
      why: "Where the tomb painters lived", about: "They gave their own tiny burial chambers the brightest work." }
  - { name: Tombs of the Nobles, aka: [Sheikh Abd el-Qurna], is: ruins, area: West Bank, at: [25.7315, 32.6075], fame: 3, minutes: 80, tags: [art, history], setting: mixed, price: 1, hours: "06:00-17:00", effort: moderate,
      why: "Harvests and banquets, for a change", about: "Sennefer's ceiling is painted as a grape arbour." }
  - { name: Colossi of Memnon, is: landmark, area: West Bank, at: [25.7206, 32.6105], fame: 4, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "06:00-17:00",
      why: "Two faceless giants by the road", about: "Roman tourists came to hear one of them sing at dawn." }
  - { name: Luxor Museum, is: museum, area: East Bank, at: [25.7077, 32.6445], fame: 4, minutes: 80, tags: [art, history], setting: indoor, price: 1, hours: "09:00-13:00,17:00-20:00",
      why: "A few statues, perfectly lit", about: "Two royal mummies lie in darkened side rooms." }
  - { name: Mummification Museum, is: museum, area: East Bank, at: [25.7023, 32.6398], fame: 2, minutes: 35, tags: [history, science], setting: indoor, price: 1, hours: "09:00-13:00", kids: great,
      why: "Brain hooks and a wrapped crocodile", about: "One room below the Corniche explains the process." }
  - { name: Felucca sail, is: boat, area: East Bank, at: [25.6975, 32.6365], fame: 4, minutes: 75, tags: [views, nature], setting: outdoor, price: 2, daylight: true, hours: "09:00-18:30", best: sunset, kids: great,
      why: "Egrets and buffalo from under a sail", about: "Boats wait below the Winter Palace and charge by the hour." }
  - { name: Luxor souq, is: market, area: East Bank, at: [25.7015, 32.6420], fame: 3, minutes: 45, tags: [shopping], setting: outdoor, price: 0, hours: "10:00-22:30", best: evening,
      why: "Scarves, hibiscus and hard selling", about: "It turns into an ordinary food market at the northern end." }
eateries:
  - { name: Sofra, area: East Bank, at: [25.6945, 32.6422], cuisine: [egyptian], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "11:00-23:00", book: advised,
      why: "Pigeon and meze in a 1930s house" }
  - { name: Al-Sahaby Lane, area: East Bank, at: [25.7012, 32.6415], cuisine: [egyptian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00",
      why: "A roof over the sphinx avenue" }
  - { name: Marsam, area: West Bank, at: [25.7248, 32.6065], cuisine: [egyptian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00",
      why: "The archaeologists' shaded courtyard" }
