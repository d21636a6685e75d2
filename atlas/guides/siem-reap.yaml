name: Siem Reap
aka: [Angkor, Siemreap]
depth: short
country: KH
region: asia
timeZone: Asia/Phnom_Penh
at: [13.3560, 103.8550]
categories: [city, adventure]
tagline: The town beside Angkor
expect: >-
  The temples of the Khmer empire spread for miles through the forest north of this easy-going town.
  Start at dawn, rest through the midday heat, and cover shoulders and knees. One pass covers the main sites. Governments advise against travel near the Thai border, so check before planning trips to remote temples.
highlights: [Dawn behind Angkor Wat, Stone faces at the Bayon, Roots swallowing Ta Prohm]
bestMonths: [1, 2, 11, 12]
nights: [3, 4]
climate:
  highC: [32, 33, 35, 36, 35, 34, 33, 32, 32, 31, 31, 31]
  lowC: [20, 22, 24, 25, 25, 25, 25, 25, 24, 24, 22, 20]
  rainDays: [1, 1, 3, 6, 13, 16, 17, 18, 19, 16, 6, 1]
transport: { mode: taxi, kmh: 24, accessMinutes: 6, advice: "Hire a tuk-tuk by the day for the temples, and use PassApp or Grab in town. Buy the Angkor pass online or at the ticket centre, not at the gates.", links: [[Old Market, Banteay Srei district, taxi, 65], [Angkor, Banteay Srei district, taxi, 50], [East Baray, Banteay Srei district, taxi, 40]] }
areas:
  - { name: Old Market, at: [13.3560, 103.8550], stay: true, about: "Shophouses and hotels on both banks of the river." }
  - { name: Angkor, at: [13.4360, 103.8700], about: "The forested park of the old capitals." }
  - { name: East Baray, at: [13.4350, 103.9205], about: "Rice fields in the bed of a royal reservoir." }
  - { name: Banteay Srei district, at: [13.5950, 103.9620], about: "Palm-sugar villages an hour north-east." }
hubs:
  - { name: Siem Reap-Angkor Airport, is: airport, code: SAI, at: [13.3700, 104.2230], by: taxi, minutes: 60, how: "It is 45 kilometres east; take a taxi or the shuttle bus." }
dishes:
  - { name: fish amok, for: meal, about: "Lake fish steamed in coconut and lemongrass custard." }
  - { name: lok lak, for: meal, about: "Seared beef with a lime and Kampot pepper dip." }
  - { name: nom banh chok, for: meal, about: "Morning rice noodles under green fish gravy and flowers." }
sights:
  - { name: Angkor Wat, is: temple, area: Angkor, at: [13.4125, 103.8630], fame: 5, minutes: 180, tags: [history, architecture, religion], setting: outdoor, price: 3, hours: "05:00-17:30", best: morning, effort: moderate,
      why: "Five towers inside a vast moat", about: "Half a mile of carved epics lines the galleries of this 12th-century temple.", tip: "The top level is closed to under-12s and on Buddhist holy days." }
  - { name: Bayon, aka: [Angkor Thom], is: ruins, area: Angkor, at: [13.4412, 103.8590], fame: 5, minutes: 80, tags: [history, art], setting: outdoor, price: 0, hours: "07:30-17:30", effort: moderate,
      why: "Giant faces smiling every way", about: "Its reliefs show cockfights and markets; entry is by Angkor pass." }
  - { name: Ta Prohm, is: ruins, area: Angkor, at: [13.4348, 103.8893], fame: 5, minutes: 85, tags: [history, nature], setting: outdoor, price: 0, hours: "07:30-17:30", kids: great,
      why: "The temple left to the trees", about: "Silk-cotton roots pour over the walls of a monastery covered by the pass." }
  - { name: Banteay Srei, is: ruins, area: Banteay Srei district, at: [13.5989, 103.9630], fame: 4, minutes: 70, tags: [art, history], setting: outdoor, price: 0, hours: "07:30-17:30",
      why: "Pink stone carved like sandalwood", about: "A miniature shrine of 967, for which you need your Angkor pass." }
  - { name: Preah Khan, is: ruins, area: Angkor, at: [13.4620, 103.8720], fame: 4, minutes: 75, tags: [history, nature], setting: outdoor, price: 0, hours: "07:30-17:30",
      why: "Doorway after doorway, with few people", about: "Show your pass at one gate and have the driver meet you at the other." }
  - { name: Baphuon and Elephant Terrace, aka: [Baphuon], is: ruins, area: Angkor, at: [13.4440, 103.8575], fame: 4, minutes: 75, tags: [history, views], setting: outdoor, price: 0, hours: "07:30-17:00", effort: moderate,
      why: "A pyramid rebuilt from 300,000 pieces", about: "The plans were lost under the Khmer Rouge; the same pass admits you." }
  - { name: Phare Circus, is: show, area: Old Market, at: [13.3530, 103.8390], fame: 4, minutes: 70, tags: [art, music], setting: indoor, price: 2, hours: "20:00-21:15", best: evening, kids: great, book: advised,
      why: "Acrobats telling Cambodian stories", about: "Graduates of a Battambang arts school perform in a small big top." }
  - { name: Pre Rup, is: viewpoint, area: East Baray, at: [13.4350, 103.9205], fame: 3, minutes: 55, tags: [views, history], setting: outdoor, price: 0, hours: "07:30-18:30", best: sunset, effort: moderate,
      why: "Brick towers that redden at dusk", about: "One of the few temples where pass holders may stay for sunset." }
  - { name: Angkor National Museum, is: museum, area: Old Market, at: [13.3667, 103.8603], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "08:30-18:00", best: afternoon,
      why: "Who's who of the gods, in cool air", about: "A useful primer with a room of a thousand Buddhas." }
  - { name: APOPO Visitor Center, is: activity, area: Old Market, at: [13.3800, 103.8790], fame: 3, minutes: 60, tags: [animals, science], setting: mixed, price: 1, hours: "08:30-16:30", kids: great,
      why: "Giant rats that sniff out landmines", about: "Handlers show how the animals clear a field." }
  - { name: Psar Chas, is: market, area: Old Market, at: [13.3538, 103.8553], fame: 3, minutes: 40, tags: [food, shopping], setting: indoor, price: 0, hours: "07:00-18:00", best: morning,
      why: "Dried fish, pepper and checked scarves", about: "Souvenirs on the outside hide a real food market within." }
  - { name: Pub Street, is: nightlife, area: Old Market, at: [13.3550, 103.8545], fame: 3, minutes: 60, tags: [nightlife], setting: outdoor, price: 0, hours: "17:00-01:00", best: evening, kids: dull,
      why: "Neon and very cheap draught beer", about: "The alleys on either side are quieter." }
eateries:
  - { name: Cuisine Wat Damnak, area: Old Market, at: [13.3487, 103.8605], cuisine: [cambodian], price: 4, serves: [dinner], hours: "Tu-Sa 18:30-22:00", book: required, why: "Tasting menus of foraged produce" }
  - { name: Khmer Kitchen, area: Old Market, at: [13.3543, 103.8543], cuisine: [cambodian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:00", why: "Amok and curries facing the market" }
  - { name: Malis Siem Reap, area: Old Market, at: [13.3575, 103.8577], cuisine: [cambodian], price: 3, serves: [breakfast, lunch, dinner], hours: "07:00-22:00", why: "Court recipes in a white riverside hall" }
  - { name: Haven, area: Old Market, at: [13.3465, 103.8595], cuisine: [cambodian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 11:30-14:30,17:30-21:00", book: advised, why: "A garden kitchen that trains young cooks" }
