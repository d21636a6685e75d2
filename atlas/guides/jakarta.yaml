name: Jakarta
aka: [Batavia, Djakarta]
depth: short
country: ID
region: asia
timeZone: Asia/Jakarta
at: [-6.1930, 106.8230]
categories: [city]
tagline: All Indonesia in one traffic jam
expect: >-
  Jakarta is enormous, hazy and friendly, with a Dutch quarter by the old harbour and cooking from every island in the country.
  Choose one district a day, since journeys are slow and pavements poor. Museums close on Mondays, floods come in January and February, and demonstrations are best avoided.
highlights: [Coffee on the old Dutch square, A giant mosque facing a cathedral, A table covered in Padang dishes]
bestMonths: [6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [31, 31, 32, 33, 33, 33, 32, 33, 33, 33, 33, 32]
  lowC: [25, 25, 25, 26, 26, 25, 25, 25, 25, 25, 25, 25]
  rainDays: [18, 17, 14, 11, 9, 7, 5, 4, 5, 8, 12, 14]
transport: { mode: taxi, kmh: 17, accessMinutes: 8, advice: "Use Blue Bird taxis, Grab or Gojek. The MRT and TransJakarta bus lanes beat the jams on the north-south axis and take a prepaid card." }
areas:
  - { name: Menteng, aka: [Thamrin], at: [-6.1940, 106.8290], stay: true, about: "Hotels and malls beside a leafy Dutch suburb." }
  - { name: Merdeka, at: [-6.1750, 106.8270], about: "National buildings around a huge square." }
  - { name: Kota Tua, at: [-6.1350, 106.8130], about: "Old Batavia and its Chinatown." }
  - { name: East Jakarta, at: [-6.3020, 106.8900], about: "Suburbs along the Bogor toll road." }
hubs:
  - { name: Soekarno-Hatta Airport, is: airport, code: CGK, at: [-6.1256, 106.6559], by: train, minutes: 75, how: "The airport train stops at BNI City, just south of the main hotels." }
  - { name: Gambir station, is: station, at: [-6.1767, 106.8306], by: taxi, minutes: 15, how: "Expresses from across Java end on Merdeka Square." }
dishes:
  - { name: soto Betawi, for: meal, diets: [halal], about: "Beef soup made rich with milk and coconut." }
  - { name: gado-gado, for: meal, about: "Blanched vegetables, tofu and egg in peanut sauce." }
  - { name: martabak manis, for: snack, diets: [vegetarian], about: "A thick buttered pancake with chocolate and cheese." }
sights:
  - { name: National Monument, aka: [Monas], is: landmark, area: Merdeka, at: [-6.1754, 106.8272], fame: 5, minutes: 110, tags: [history, views], setting: mixed, price: 1, hours: "Tu-Su 08:00-16:00", best: morning,
      why: "Sukarno's column with a golden flame", about: "One small lift serves the top, so the queue grows quickly." }
  - { name: Fatahillah Square, is: square, area: Kota Tua, at: [-6.1347, 106.8133], fame: 5, minutes: 50, tags: [history, local-life], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great,
      why: "Neon bicycles on Dutch cobbles", about: "The East India Company ran its empire from this square." }
  - { name: Istiqlal Mosque, is: mosque, area: Merdeka, at: [-6.1700, 106.8314], fame: 4, minutes: 50, tags: [religion, architecture], setting: indoor, price: 0, hours: "Sa-Th 10:00-11:30,13:30-17:00",
      why: "South-east Asia's largest mosque", about: "A Christian architect designed it, and guides take visitors round at set times." }
  - { name: National Museum of Indonesia, is: museum, area: Merdeka, at: [-6.1762, 106.8220], fame: 4, minutes: 120, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 08:00-16:00",
      why: "A courtyard of Javanese gods", about: "Treasures returned by the Netherlands have joined the collection." }
  - { name: Taman Mini Indonesia Indah, is: theme-park, area: East Jakarta, at: [-6.3020, 106.8900], fame: 4, minutes: 240, tags: [architecture, history, nature], setting: outdoor, price: 1, hours: "08:00-17:00", kids: great,
      why: "A full-size house from each province", about: "A cable car crosses a lake with the archipelago laid out in it." }
  - { name: Jakarta Cathedral, is: church, area: Merdeka, at: [-6.1692, 106.8331], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00",
      why: "Spires of white iron lace", about: "It lends its car park to the mosque opposite at Eid." }
  - { name: Jakarta History Museum, is: museum, area: Kota Tua, at: [-6.1352, 106.8133], fame: 3, minutes: 55, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-15:00",
      why: "Teak furniture above low dungeons", about: "The town hall of 1710." }
  - { name: Wayang Museum, is: museum, area: Kota Tua, at: [-6.1349, 106.8124], fame: 3, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:00-15:00", kids: great,
      why: "Shadow puppets cut from buffalo hide", about: "Heroes and clowns come from all over Java and Bali." }
  - { name: Glodok, aka: [Petak Sembilan], is: market, area: Kota Tua, at: [-6.1425, 106.8130], fame: 3, minutes: 75, tags: [food, local-life], setting: outdoor, price: 0, hours: "07:00-16:00", best: morning,
      why: "Chinatown's wet market and coffee shops", about: "Lantern-hung alleys lead to a temple founded in 1650." }
  - { name: Sunda Kelapa, is: landmark, area: Kota Tua, at: [-6.1245, 106.8090], fame: 3, minutes: 45, tags: [history, local-life], setting: outdoor, price: 1, hours: "08:00-17:30",
      why: "Wooden cargo schooners still loading", about: "A dusty working quay where the city began." }
  - { name: Jalan Surabaya antiques, is: market, area: Menteng, at: [-6.1995, 106.8405], fame: 2, minutes: 45, tags: [shopping], setting: outdoor, price: 0, hours: "10:00-17:00",
      why: "Ships' brass and old vinyl", about: "Much of the stock is newer than it looks." }
  - { name: Suropati Park, aka: [Taman Suropati], is: park, area: Menteng, at: [-6.1994, 106.8326], fame: 2, minutes: 35, tags: [nature, music], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Violinists under mahogany trees", about: "Ambassadors' houses surround this small round garden." }
  - { name: Jalan Sabang food stalls, is: market, area: Menteng, at: [-6.1855, 106.8250], fame: 3, minutes: 50, tags: [food], setting: outdoor, price: 0, hours: "18:00-24:00", best: evening,
      why: "Satay fanned over coals", about: "Tents line the street as the offices empty." }
eateries:
  - { name: Café Batavia, area: Kota Tua, at: [-6.1343, 106.8127], cuisine: [indonesian], price: 3, serves: [lunch, dinner, drinks], hours: "09:00-22:00", why: "A teak salon above the old square" }
  - { name: Lara Djonggrang, area: Menteng, at: [-6.1915, 106.8370], cuisine: [indonesian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", book: advised, why: "Island dishes among temple statues" }
  - { name: Nasi Goreng Kambing Kebon Sirih, area: Menteng, at: [-6.1830, 106.8260], cuisine: [indonesian], price: 1, serves: [dinner], diets: [halal], hours: "17:00-24:00", why: "Goat fried rice from one giant wok" }
  - { name: Ragusa, area: Merdeka, at: [-6.1685, 106.8290], cuisine: [desserts], price: 1, serves: [snack], diets: [vegetarian], hours: "10:30-20:00", kids: great, why: "An ice-cream parlour from 1932" }
