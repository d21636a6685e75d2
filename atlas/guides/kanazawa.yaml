name: Kanazawa
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [36.5650, 136.6550]
categories: [city]
tagline: A great garden and gold leaf
expect: >-
  The rich Maeda lords spent on crafts and gardens, and their town was never bombed, so samurai and teahouse streets survive.
  The seafood is among Japan's best, especially crab in winter. It rains or snows about half the days of the year, and most sights close by five.
highlights: [Kenrokuen at opening time, Lattice-fronted teahouses at dusk, A seafood bowl at Omicho]
bestMonths: [4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [7, 8, 12, 17, 22, 26, 30, 31, 27, 22, 16, 10]
  lowC: [1, 1, 3, 8, 14, 18, 23, 24, 20, 14, 8, 4]
  rainDays: [22, 18, 16, 11, 10, 10, 12, 9, 11, 12, 16, 22]
transport: { mode: bus, kmh: 14, accessMinutes: 10, advice: "The sights ring the castle, about 20 minutes apart on foot. Loop buses leave the station's east gate in both directions, with a cheap day pass." }
areas:
  - { name: Korinbo, at: [36.5630, 136.6560], stay: true, about: "The centre, between the castle and the samurai lanes." }
  - { name: Higashiyama, at: [36.5725, 136.6660], about: "Teahouses and temples across the Asano river." }
hubs:
  - { name: Kanazawa Station, is: station, at: [36.5781, 136.6480], by: bus, minutes: 15, how: "Most buses from the east gate stop at Omicho and Korinbo." }
  - { name: Komatsu Airport, is: airport, code: KMQ, at: [36.4020, 136.4130], by: bus, minutes: 60, how: "Coaches timed to flights run to Kanazawa Station." }
dishes:
  - { name: kaisendon, for: meal, about: "Rice heaped with sweet shrimp, crab and raw fish." }
  - { name: jibuni, for: meal, about: "Duck and wheat gluten in a thickened broth with wasabi." }
  - { name: wagashi with matcha, for: snack, diets: [vegetarian], about: "Seasonal bean sweets from a town devoted to tea." }
sights:
  - { name: Kenrokuen, aka: [Kenroku-en], is: garden, area: Korinbo, at: [36.5625, 136.6623], fame: 5, minutes: 100, tags: [nature, history], setting: outdoor, price: 1, hours: "08:00-17:00; Mar-Oct 15 07:00-18:00", best: morning,
      why: "Two centuries of pruning and moss", about: "One of Japan's three great gardens, whose pines wear cones of rope against the snow." }
  - { name: Higashi Chaya District, is: quarter, area: Higashiyama, at: [36.5726, 136.6665], fame: 5, minutes: 70, tags: [architecture, history, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Wooden streets where geisha still work", about: "Gold-leaf shops and tearooms occupy houses built from 1820." }
  - { name: Omicho Market, is: market, area: Korinbo, at: [36.5717, 136.6560], fame: 4, minutes: 55, tags: [food, local-life], setting: indoor, price: 0, hours: "09:00-16:00; Jan 1-Jan 4 off", best: morning,
      why: "Snow crab and oysters eaten standing", about: "Some 170 stalls, a number of which rest on Wednesday or Sunday." }
  - { name: Kanazawa Castle Park, aka: [Kanazawa Castle], is: castle, area: Korinbo, at: [36.5655, 136.6600], fame: 4, minutes: 65, tags: [history, architecture], setting: outdoor, price: 0, hours: "08:00-17:00; Mar-Oct 15 07:00-18:00", kids: great,
      why: "White gates with lead-tiled roofs", about: "Storehouses and turrets have been rebuilt with traditional joinery." }
  - { name: Nomura Samurai House, aka: [Nagamachi], is: museum, area: Korinbo, at: [36.5642, 136.6500], fame: 4, minutes: 60, tags: [history, architecture], setting: mixed, price: 1, hours: "08:30-16:30; Dec 26,Dec 27,Jan 1,Jan 2 off",
      why: "A tiny garden with carp under the porch", about: "A retainer's home among the earthen walls and canals of Nagamachi." }
  - { name: Myoryuji, aka: [Ninja Temple], is: temple, area: Korinbo, at: [36.5554, 136.6490], fame: 4, minutes: 55, tags: [history, architecture], setting: indoor, price: 1, hours: "09:00-16:00; Jan 1 off", book: required, effort: moderate,
      why: "Trapdoors and 29 staircases", about: "A guard post disguised as a temple, toured in Japanese with an English booklet.", tip: "Reserve by telephone. Children below school age are not admitted." }
  - { name: D. T. Suzuki Museum, is: museum, area: Korinbo, at: [36.5577, 136.6610], fame: 3, minutes: 40, tags: [architecture, religion], setting: mixed, price: 1, hours: "Tu-Su 09:30-17:00; Dec 29-Jan 3 off", kids: dull,
      why: "A still pool to sit beside", about: "Yoshio Taniguchi's spare memorial to the man who explained Zen to the West." }
  - { name: Shima Teahouse, is: museum, area: Higashiyama, at: [36.5726, 136.6668], fame: 3, minutes: 30, tags: [history, music], setting: indoor, price: 1, hours: "09:30-17:00",
      why: "Inside an unaltered geisha house", about: "Red-walled rooms keep their shamisens, combs and kitchen." }
  - { name: Ishikawa Prefectural Museum of Art, is: gallery, area: Korinbo, at: [36.5600, 136.6615], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "09:30-18:00; Dec 29-Jan 3 off", kids: dull,
      why: "Kutani porcelain and a clay pheasant", about: "Maeda family treasures, closed for a few days whenever displays change." }
  - { name: Oyama Shrine, is: temple, area: Korinbo, at: [36.5660, 136.6555], fame: 3, minutes: 25, tags: [religion, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A shrine gate with stained glass", about: "The odd tower of 1875 honours the first Maeda lord." }
  - { name: Kazuemachi, is: quarter, area: Higashiyama, at: [36.5723, 136.6635], fame: 3, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Lanterns along the river after dark", about: "The smallest teahouse quarter hides a stair called the Dark Slope." }
eateries:
  - { name: Mori Mori Sushi Omicho, area: Korinbo, at: [36.5716, 136.6557], cuisine: [sushi], price: 2, serves: [lunch], hours: "09:00-16:00", kids: great, why: "Market fish ordered by touchscreen" }
  - { name: Grill Otsuka, area: Korinbo, at: [36.5615, 136.6520], cuisine: [japanese], price: 1, serves: [lunch], hours: "Th-Tu 11:15-15:30; Dec 31-Jan 2 off", why: "Hanton rice, an omelette with fried fish" }
  - { name: Itaru Honten, area: Korinbo, at: [36.5603, 136.6555], cuisine: [izakaya], price: 3, serves: [dinner], hours: "Mo-Sa 17:30-23:00; Dec 31-Jan 2 off", book: advised, why: "Sashimi in a wooden tub, with local sake" }
  - { name: Akadama Honten, area: Korinbo, at: [36.5597, 136.6510], cuisine: [japanese], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-21:30; Dec 31-Jan 2 off", why: "Simmered oden since 1927" }
