name: Sharm el-Sheikh
aka: [Sharm]
depth: short
country: EG
region: africa
timeZone: Africa/Cairo
at: [27.9130, 34.3270]
categories: [beach]
rhythm: beach
tagline: Coral walls off the end of the jetty
expect: "Sharm is a chain of purpose-built resorts at the tip of Sinai, and the reason to come is under water. Reef fringes most of the shore, so you enter by pontoon and there is little paddling. Governments advise against travel to North Sinai, and some to more of the peninsula, so check before any road trip."
highlights: [The reef at Ras Mohammed, Snorkelling off Ras Um Sid, The Old Market after dark]
bestMonths: [3, 4, 5, 10, 11]
nights: [4, 7]
climate:
  highC: [22, 23, 26, 30, 34, 37, 38, 38, 36, 32, 27, 23]
  lowC: [13, 14, 17, 20, 24, 27, 28, 28, 27, 24, 19, 15]
  rainDays: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]
transport: { mode: taxi, kmh: 42, accessMinutes: 7, advice: "Taxis have no working meters, so fix the price first. Blue minibuses shuttle along Peace Road for very little.", links: [[Naama Bay, Ras Mohammed, taxi, 55], [Old Market and Hadaba, Ras Mohammed, taxi, 45]] }
areas:
  - { name: Naama Bay, at: [27.9130, 34.3270], stay: true, about: "The first resort, with a sandy beach." }
  - { name: Old Market and Hadaba, at: [27.8600, 34.3020], stay: true, about: "The bazaar and the clifftop above it." }
  - { name: Sharks Bay, at: [27.9600, 34.3900], stay: true, about: "Big hotels near the airport." }
  - { name: Ras Mohammed, at: [27.7400, 34.2450], about: "A protected desert cape." }
hubs:
  - { name: Sharm el-Sheikh Airport, is: airport, code: SSH, at: [27.9790, 34.3860], by: taxi, minutes: 20, how: "The free Sinai entry stamp may not cover Ras Mohammed, so ask about a full visa." }
dishes:
  - { name: grilled calamari, for: meal, about: "Sold by weight and served with tahini and rice." }
  - { name: feteer, for: snack, diets: [vegetarian], about: "Many-layered pastry with honey or cheese." }
  - { name: Bedouin tea, for: drink, diets: [vegetarian, vegan], about: "Sweet black tea with desert mint." }
sights:
  - { name: Ras Mohammed National Park, aka: [Ras Muhammad National Park], is: nature, area: Ras Mohammed, at: [27.7350, 34.2500], fame: 5, minutes: 210, tags: [nature, animals, beach], setting: outdoor, price: 1, hours: "08:00-16:00", best: morning,
      why: "Mangroves and a reef that drops away", about: "Tracks link several coves; bring your passport, mask and water." }
  - { name: Naama Bay beach, is: beach, area: Naama Bay, at: [27.9125, 34.3300], fame: 5, minutes: 160, tags: [beach], setting: outdoor, price: 1, hours: "08:00-17:30", kids: great,
      why: "Sand you can wade in from", about: "Hotels divide the shore and sell day passes." }
  - { name: Straits of Tiran boat trip, is: boat, area: Sharks Bay, at: [27.9550, 34.3870], fame: 4, minutes: 435, tags: [animals, adventure], setting: outdoor, price: 3, hours: "08:45-16:00", book: required,
      why: "Four reefs and a stranded freighter", about: "Currents are strong, so stay with the guide in the water." }
  - { name: Ras Um Sid, aka: [El Fanar Beach], is: beach, area: Old Market and Hadaba, at: [27.8485, 34.3130], fame: 4, minutes: 160, tags: [beach, animals], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate,
      why: "The best snorkelling from shore", about: "Steps by the lighthouse lead down to a pontoon over the wall." }
  - { name: Al Sahaba Mosque, is: mosque, area: Old Market and Hadaba, at: [27.8665, 34.2950], fame: 4, minutes: 30, tags: [architecture, religion], setting: mixed, price: 0, hours: "10:00-21:00; Fr 15:00-21:00",
      why: "Minarets like dripped sandcastles", about: "It mixes Ottoman, Fatimid and Mamluk forms and dates from 2017." }
  - { name: Old Market, is: market, area: Old Market and Hadaba, at: [27.8655, 34.2945], fame: 4, minutes: 70, tags: [shopping, food], setting: outdoor, price: 0, hours: "11:00-24:00", best: evening,
      why: "Lamps, perfume oils and mango juice", about: "Opening prices are several times the real ones." }
  - { name: Sharks Bay beach, is: beach, area: Sharks Bay, at: [27.9555, 34.3860], fame: 3, minutes: 140, tags: [beach, animals], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "Butterflyfish a few strokes out", about: "The gravelly cove faces Tiran Island." }
  - { name: SOHO Square, is: quarter, area: Sharks Bay, at: [27.9630, 34.3945], fame: 3, minutes: 80, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "17:00-24:00", best: evening, kids: great,
      why: "A musical fountain and an ice rink", about: "Shops on this private street have fixed prices." }
  - { name: Heavenly Cathedral, is: church, area: Naama Bay, at: [27.8860, 34.2975], fame: 3, minutes: 35, tags: [art, religion], setting: indoor, price: 0, hours: "10:00-17:00; Fr,Su 12:00-17:00",
      why: "Creation to Apocalypse on the ceiling", about: "The plain Coptic exterior in Hay el-Nour gives no hint of the murals." }
  - { name: Sharm el-Sheikh Museum, is: museum, area: Naama Bay, at: [27.9000, 34.3030], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "10:00-13:00,17:00-22:00",
      why: "Animal mummies from Saqqara", about: "Cool, quiet halls give a taste of the Nile valley's antiquities." }
  - { name: Farsha Cafe, is: viewpoint, area: Old Market and Hadaba, at: [27.8590, 34.3170], fame: 4, minutes: 80, tags: [views, nightlife], setting: outdoor, price: 1, hours: "12:00-24:00", best: sunset, effort: moderate,
      why: "A cliff of cushions and salvaged junk", about: "The queue grows long once the lanterns are lit." }
eateries:
  - { name: Fares Seafood, area: Old Market and Hadaba, at: [27.8650, 34.2955], cuisine: [seafood], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-24:00",
      why: "Creamy shellfish soup in the market" }
  - { name: El Masrien, area: Old Market and Hadaba, at: [27.8660, 34.2940], cuisine: [egyptian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-24:00",
      why: "Kebab by the kilo from a street grill" }
  - { name: Pomodoro, area: Naama Bay, at: [27.9105, 34.3235], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-23:00", kids: great,
      why: "Divers' pasta at the Camel Hotel" }
  - { name: Rangoli, area: Naama Bay, at: [27.9135, 34.3385], cuisine: [indian], price: 3, serves: [dinner], diets: [vegetarian], hours: "18:30-22:30", book: advised,
      why: "Curry on a terrace above the bay" }
