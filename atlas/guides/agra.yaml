name: Agra
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [27.1640, 78.0440]
categories: [city]
tagline: Mughal marble on the Yamuna
expect: "The Mughal emperors left tombs, gardens and a fort along one bend of the river. The town between them is noisy and its touts are persistent. The Taj Mahal is shut on Fridays, and fog and smog can hide it on mornings in December and January."
highlights: [The Taj Mahal at opening time, Shah Jahan's rooms in the fort, Stone inlay at the Baby Taj]
bestMonths: [2, 3, 10, 11]
nights: [1, 2]
climate:
  highC: [22, 26, 32, 39, 42, 41, 35, 33, 34, 34, 29, 24]
  lowC: [8, 11, 16, 22, 26, 28, 26, 25, 24, 19, 13, 8]
  rainDays: [1, 1, 1, 1, 2, 4, 10, 11, 6, 1, 0, 1]
transport: { mode: taxi, kmh: 18, accessMinutes: 8, advice: "Hire an auto-rickshaw or a car by the day and refuse shop stops. Only electric vehicles may approach the Taj gates.", links: [[Taj Ganj, East bank, taxi, 35], [Taj Ganj, Fatehpur Sikri, taxi, 70], [Old city, Fatehpur Sikri, taxi, 65], [Cantonment, Fatehpur Sikri, taxi, 60], [East bank, Fatehpur Sikri, taxi, 80], [Sikandra, Fatehpur Sikri, taxi, 60]] }
areas:
  - { name: Taj Ganj, at: [27.1660, 78.0430], stay: true, about: "Hotels and rooftop cafés south of the Taj." }
  - { name: Old city, at: [27.1830, 78.0160], about: "Bazaars pressed against the fort walls." }
  - { name: Cantonment, at: [27.1600, 78.0110], about: "Wide army roads round Sadar Bazaar." }
  - { name: East bank, at: [27.1900, 78.0350], about: "Gardens and tombs across the Yamuna." }
  - { name: Sikandra, at: [27.2190, 77.9500], about: "A suburb on the Delhi road." }
  - { name: Fatehpur Sikri, at: [27.0950, 77.6650], about: "Akbar's short-lived capital, an hour to the west." }
hubs:
  - { name: Agra Cantt station, is: station, at: [27.1580, 77.9903], by: taxi, minutes: 25, how: "Fast trains from Delhi stop here; use the prepaid booth outside." }
  - { name: Agra Airport, is: airport, code: AGR, at: [27.1580, 77.9610], by: taxi, minutes: 40, how: "A few domestic flights use this air force base, so allow time for checks." }
dishes:
  - { name: petha, for: snack, diets: [vegetarian], about: "Translucent cubes of candied ash gourd." }
  - { name: bedai, for: meal, diets: [vegetarian], about: "Fried lentil bread with hot potato curry, for breakfast." }
  - { name: Mughlai korma, for: meal, about: "Meat braised with yoghurt and ground nuts." }
sights:
  - { name: Taj Mahal, is: landmark, area: Taj Ganj, at: [27.1731, 78.0421], fame: 5, minutes: 150, tags: [architecture, history], setting: outdoor, price: 2, hours: "Sa-Th 06:45-17:00; Apr-Sep Sa-Th 06:00-18:00", best: morning, daylight: true, book: advised,
      why: "Shah Jahan's tomb for Mumtaz", about: "White marble inlaid with stone flowers rises at the end of a water garden.", tip: "Food, tripods and large bags are refused. The tomb chamber needs an extra ticket." }
  - { name: Agra Fort, is: castle, area: Old city, at: [27.1767, 78.0223], fame: 5, minutes: 120, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-17:30", kids: great, daylight: true,
      why: "Palaces behind red sandstone walls", about: "Shah Jahan spent his last years confined here, in sight of the Taj." }
  - { name: Baby Taj, aka: [Tomb of I'timād-ud-Daulah], is: landmark, area: East bank, at: [27.1929, 78.0310], fame: 4, minutes: 50, tags: [architecture, art], setting: mixed, price: 1, hours: "07:00-17:30",
      why: "Inlay on every inch of marble", about: "The empress Nur Jahan built this small tomb for her father in the 1620s." }
  - { name: Mehtab Bagh, is: garden, area: East bank, at: [27.1800, 78.0420], fame: 4, minutes: 50, tags: [views, nature], setting: outdoor, price: 1, hours: "07:00-17:30; Mar-Sep 06:30-18:30", best: sunset,
      why: "The Taj from across the river", about: "A replanted Mughal garden lines up exactly with the dome." }
  - { name: Fatehpur Sikri palaces, aka: [Fatehpur Sikri], is: palace, area: Fatehpur Sikri, at: [27.0970, 77.6660], fame: 4, minutes: 110, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-17:30", effort: moderate, daylight: true,
      why: "A capital left after fourteen years", about: "Courts, pavilions and a throne pillar stand almost as Akbar's masons finished them." }
  - { name: Buland Darwaza, is: mosque, area: Fatehpur Sikri, at: [27.0944, 77.6628], fame: 3, minutes: 45, tags: [religion, architecture], setting: outdoor, price: 0, hours: "07:00-17:30; Fr 07:00-11:30,15:00-17:30", effort: moderate,
      why: "A victory gate 54 metres high", about: "Behind it lie the great mosque and the latticed tomb of Salim Chishti." }
  - { name: Akbar's Tomb, is: landmark, area: Sikandra, at: [27.2180, 77.9505], fame: 3, minutes: 70, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "An emperor's grave with few visitors", about: "A patterned gateway with four minarets opens onto wide lawns." }
  - { name: Jama Masjid, is: mosque, area: Old city, at: [27.1833, 78.0163], fame: 2, minutes: 30, tags: [religion], setting: mixed, price: 0, hours: "08:00-12:00,14:30-17:00",
      why: "Three domes striped in zigzags", about: "It was raised in 1648 for Princess Jahanara." }
  - { name: Kinari Bazaar, is: market, area: Old city, at: [27.1868, 78.0155], fame: 3, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "We-Su 11:00-20:00", best: morning,
      why: "Wedding braid, silver and spice lanes", about: "The alleys behind the mosque are sorted by trade." }
  - { name: Chini ka Rauza, is: landmark, area: East bank, at: [27.2009, 78.0343], fame: 2, minutes: 25, tags: [art, history], setting: outdoor, price: 0, hours: "07:00-17:30",
      why: "Scraps of blue tile on a poet's tomb", about: "Afzal Khan of Shiraz was buried in the Persian manner on the riverbank." }
  - { name: Taj Nature Walk, is: park, area: Taj Ganj, at: [27.1705, 78.0495], fame: 2, minutes: 60, tags: [nature, views], setting: outdoor, price: 1, hours: "07:30-17:00", kids: great,
      why: "Peacocks, with the dome above the trees", about: "Paths wind over scrubby mounds off the East Gate road." }
  - { name: Sadar Bazaar, is: market, area: Cantonment, at: [27.1592, 78.0105], fame: 2, minutes: 60, tags: [food, shopping], setting: outdoor, price: 0, hours: "We-Mo 11:00-22:00", best: evening,
      why: "Shoe shops and an alley of chaat", about: "This is where the town takes its evening stroll." }
eateries:
  - { name: Pinch of Spice, area: Taj Ganj, at: [27.1590, 78.0440], cuisine: [north-indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00",
      why: "Rich curries on Fatehabad Road" }
  - { name: Peshawri, area: Taj Ganj, at: [27.1612, 78.0437], cuisine: [north-indian], price: 4, serves: [dinner], hours: "19:00-23:00", book: advised,
      why: "Kebabs and black dal at the ITC Mughal" }
  - { name: Joney's Place, area: Taj Ganj, at: [27.1683, 78.0418], cuisine: [indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-22:00",
      why: "Malai kofta in a tiny room" }
  - { name: Deviram Sweets, area: Cantonment, at: [27.1665, 78.0085], cuisine: [indian], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:30-21:00",
      why: "Bedai and jalebi in Pratap Pura" }
