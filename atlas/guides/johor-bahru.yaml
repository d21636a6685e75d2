name: Johor Bahru
aka: [JB, Johor Baharu]
depth: short
country: MY
region: asia
timeZone: Asia/Kuala_Lumpur
at: [1.4600, 103.7640]
categories: [city]
tagline: Singapore's weekend across the water
expect: >-
  Singaporeans cross the causeway to Johor Bahru for cheaper food, malls and Legoland.
  There are a few old streets and some unusual temples by the station, and motorways everywhere else. Border queues can take hours on Friday evenings, weekends and holidays.
highlights: [Asian landmarks in Lego, A temple lined with glass, Banana cake from a wood oven]
bestMonths: [2, 3, 6, 7, 8]
nights: [1, 2]
climate:
  highC: [31, 32, 33, 33, 32, 32, 31, 31, 32, 32, 31, 31]
  lowC: [22, 23, 23, 23, 24, 23, 23, 23, 23, 23, 23, 23]
  rainDays: [11, 8, 13, 15, 15, 12, 13, 13, 13, 16, 18, 16]
transport: { mode: taxi, kmh: 30, accessMinutes: 8, advice: "The old town is a short walk from JB Sentral. Everything else needs a Grab car." }
areas:
  - { name: City Centre, at: [1.4590, 103.7630], stay: true, about: "Shophouses and malls beside the border post." }
  - { name: Iskandar Puteri, at: [1.4230, 103.6430], stay: true, about: "A planned town half an hour west." }
hubs:
  - { name: JB Sentral, is: station, at: [1.4628, 103.7648], by: walk, minutes: 8, how: "Footbridges lead from the station and border hall into town." }
  - { name: Senai Airport, is: airport, code: JHB, at: [1.6380, 103.6680], by: taxi, minutes: 35, how: "Take a Grab or a coupon taxi." }
dishes:
  - { name: laksa Johor, for: meal, diets: [halal], about: "Thick fish gravy on spaghetti, a sultan's idea." }
  - { name: mee rebus, for: meal, diets: [halal], about: "Yellow noodles in a sweet-potato and beef sauce." }
  - { name: otak-otak, for: snack, about: "Spiced fish paste grilled in palm leaf." }
sights:
  - { name: Legoland Malaysia, is: theme-park, area: Iskandar Puteri, at: [1.4272, 103.6300], fame: 5, minutes: 330, tags: [adventure], setting: outdoor, price: 3, hours: "Th-Tu 10:00-18:00", kids: great, book: advised,
      why: "Gentle rides for the under-twelves", about: "Its Miniland has the Petronas Towers and the Taj Mahal, and little shade." }
  - { name: Tan Hiok Nee Street, is: quarter, area: City Centre, at: [1.4565, 103.7640], fame: 5, minutes: 55, tags: [history, food], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Old bakeries beside new cafés", about: "The pepper traders' street is the core of the old town." }
  - { name: Glass Temple, aka: [Arulmigu Sri Rajakaliamman Glass Temple], is: temple, area: City Centre, at: [1.4690, 103.7600], fame: 4, minutes: 30, tags: [religion, art], setting: indoor, price: 1, hours: "Tu-Su 13:00-17:00",
      why: "300,000 pieces of coloured mirror", about: "A small Hindu shrine by the railway that admits sightseers in the afternoon." }
  - { name: Johor Old Chinese Temple, is: temple, area: City Centre, at: [1.4607, 103.7630], fame: 4, minutes: 25, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "Five gods for five dialect groups", about: "They are carried through town at the Chingay parade each year." }
  - { name: Sultan Abu Bakar Mosque, aka: [Sultan Abu Bakar State Mosque], is: mosque, area: City Centre, at: [1.4570, 103.7512], fame: 4, minutes: 30, tags: [architecture, religion], setting: outdoor, price: 0, hours: "Sa-Th 09:00-17:00",
      why: "Minarets like Victorian clock towers", about: "Non-Muslims see it from the grounds, which overlook the strait." }
  - { name: Chinese Heritage Museum, is: museum, area: City Centre, at: [1.4562, 103.7632], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "How gambier planters built the town", about: "Tools and photographs fill a former association building." }
  - { name: Pasar Karat, is: market, area: City Centre, at: [1.4570, 103.7655], fame: 3, minutes: 55, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "19:00-24:00", best: evening,
      why: "Second-hand clothes and buskers", about: "The night bazaar's name means rusty market." }
  - { name: Puteri Harbour, is: viewpoint, area: Iskandar Puteri, at: [1.4180, 103.6570], fame: 2, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A breezy marina walk after the rides", about: "Terraces face the wooded west side of Singapore." }
  - { name: City Square, aka: [Johor Bahru City Square], is: shop, area: City Centre, at: [1.4613, 103.7642], fame: 2, minutes: 70, tags: [shopping, food], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "The first stop for cross-border shoppers", about: "A bridge joins the mall to immigration." }
  - { name: Sea Life Malaysia, is: aquarium, area: Iskandar Puteri, at: [1.4262, 103.6312], fame: 2, minutes: 70, tags: [animals], setting: indoor, price: 2, hours: "Th-Tu 10:00-18:00", kids: great,
      why: "Rays gliding past Lego divers", about: "A compact aquarium at the theme park's gate." }
eateries:
  - { name: Restoran Hua Mui, area: City Centre, at: [1.4575, 103.7641], cuisine: [hainanese], price: 1, serves: [breakfast, lunch], hours: "08:30-17:00", why: "Chicken chop and kaya toast since 1946" }
  - { name: Hiap Joo Bakery, area: City Centre, at: [1.4567, 103.7644], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "Tu-Sa 08:00-16:00", why: "Banana cake from a century-old oven" }
  - { name: Kam Long, area: City Centre, at: [1.4590, 103.7648], cuisine: [chinese], price: 2, serves: [lunch], hours: "08:30-15:30", why: "Fish-head curry is the whole menu" }
  - { name: Meldrum Walk stalls, area: City Centre, at: [1.4592, 103.7655], cuisine: [street-food], price: 1, serves: [dinner], hours: "18:00-23:30", why: "Grilled stingray in a back lane" }
