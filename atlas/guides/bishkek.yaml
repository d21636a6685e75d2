name: Bishkek
aka: [Frunze]
depth: short
country: KG
region: asia
timeZone: Asia/Bishkek
at: [42.8750, 74.6060]
categories: [city, adventure]
tagline: Oak avenues under the Ala-Too
expect: "Kyrgyzstan's capital is a low, green Soviet grid with snow peaks at the end of its streets. Its own sights take a day, and most people use it to eat well between trips to the mountains. Coal smoke makes the winter air very bad."
highlights: [A walk up Ala Archa gorge, Felt hats at Osh Bazaar, The guard change on Ala-Too Square]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [3, 5, 12, 19, 24, 29, 32, 31, 26, 18, 10, 5]
  lowC: [-7, -5, 1, 7, 11, 16, 18, 17, 12, 6, 0, -5]
  rainDays: [5, 6, 7, 8, 8, 5, 3, 2, 3, 5, 6, 6]
transport: { mode: taxi, kmh: 20, accessMinutes: 6, advice: "The centre is flat and walkable. Yandex Go covers the rest, and the 2GIS app shows bus routes.", links: [[Centre, Ala Archa, taxi, 75]] }
areas:
  - { name: Centre, at: [42.8760, 74.6020], stay: true, about: "Squares and parks along Chüy Avenue." }
  - { name: Dordoi, at: [42.9370, 74.6220], about: "Trading grounds on the northern edge." }
  - { name: Ala Archa, at: [42.5630, 74.4830], about: "An alpine valley at 2,100 metres." }
hubs:
  - { name: Manas Airport, is: airport, code: BSZ, at: [43.0540, 74.4690], by: taxi, minutes: 45, how: "Use the official taxi desk or an app, even for dawn arrivals." }
dishes:
  - { name: ashlan-fu, for: meal, about: "Cold noodles and starch jelly in a sharp chilli broth." }
  - { name: manty, for: meal, about: "Big steamed dumplings of mutton and onion." }
  - { name: maksym, for: drink, about: "A sour grain drink sold from barrels on street corners." }
sights:
  - { name: Ala Archa gorge, is: hike, area: Ala Archa, at: [42.5630, 74.4830], fame: 5, minutes: 210, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate, kids: great, best: morning,
      why: "Juniper, torrents and red squirrels", about: "An easy path follows the river, and a steep one climbs to a waterfall.", tip: "Expect to change to a park shuttle at the gate. Paths are icy until April." }
  - { name: Ala-Too Square, is: square, area: Centre, at: [42.8764, 74.6037], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The stage for three revolutions", about: "The epic hero Manas sits on horseback beside a giant flag." }
  - { name: Osh Bazaar, is: market, area: Centre, at: [42.8750, 74.5700], fame: 4, minutes: 75, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 09:00-17:00", best: morning,
      why: "Stamped bread and dried yoghurt balls", about: "Keep a hand on your wallet in the covered aisles." }
  - { name: State History Museum, is: museum, area: Centre, at: [42.8777, 74.6038], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30",
      why: "Nomad life in a marble cube", about: "Saddles and stone warriors have replaced the Lenin displays." }
  - { name: Museum of Fine Arts, is: gallery, area: Centre, at: [42.8787, 74.6108], fame: 3, minutes: 65, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-17:00",
      why: "Felt carpets and mountain painters", about: "The concrete gallery faces the opera house." }
  - { name: Oak Park, is: park, area: Centre, at: [42.8780, 74.6075], fame: 3, minutes: 35, tags: [nature, art], setting: outdoor, price: 0, hours: "24/7",
      why: "Stone sculptures among old oaks", about: "Painters sell their canvases along one side." }
  - { name: Panfilov Park, is: park, area: Centre, at: [42.8795, 74.5995], fame: 2, minutes: 50, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Candyfloss behind the parliament", about: "Its paths form a five-pointed star." }
  - { name: Victory Square, is: square, area: Centre, at: [42.8797, 74.6160], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A granite yurt over an eternal flame", about: "A woman waits beneath it for men who never came home." }
  - { name: Central Mosque, aka: [Imam Sarakhsi Mosque], is: mosque, area: Centre, at: [42.8855, 74.6200], fame: 3, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-19:00; Fr 15:00-19:00",
      why: "Ottoman domes, a gift from Turkey", about: "The four-minaret mosque opened in 2018." }
  - { name: Dordoi Bazaar, aka: [Dordoy Bazaar], is: market, area: Dordoi, at: [42.9370, 74.6220], fame: 2, minutes: 80, tags: [shopping, local-life], setting: mixed, price: 0, hours: "Tu-Su 08:00-15:00",
      why: "A town built of shipping containers", about: "Chinese goods are sold on from here across Central Asia." }
  - { name: Erkindik Boulevard, is: quarter, area: Centre, at: [42.8700, 74.6068], fame: 2, minutes: 40, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The after-dinner walk", about: "A strip of tall trees and benches runs down to the station." }
eateries:
  - { name: Faiza, area: Centre, at: [42.8845, 74.5840], cuisine: [central-asian], price: 1, serves: [lunch, dinner], diets: [halal], hours: "09:00-21:30",
      why: "Lagman and manty on Jibek Jolu" }
  - { name: Navat, area: Centre, at: [42.8750, 74.5960], cuisine: [kyrgyz], price: 2, serves: [lunch, dinner], diets: [halal], hours: "10:00-23:30", kids: great,
      why: "Kyrgyz standards on Kiev Street" }
  - { name: Frunze, area: Centre, at: [42.8805, 74.6060], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "11:00-23:30",
      why: "A formal dining room by Oak Park" }
  - { name: Sierra Coffee, area: Centre, at: [42.8745, 74.5880], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-22:00",
      why: "Trekkers' breakfasts on Manas Avenue" }
