name: Chișinău
aka: [Chisinau, Kishinev]
depth: short
country: MD
region: europe
timeZone: Europe/Chisinau
at: [47.0250, 28.8325]
categories: [city, hidden-gems]
tagline: Leafy streets and roads made of wine
expect: >-
  Moldova's capital is a quiet grid of parks, low tsarist houses and Soviet blocks that takes a day to see.
  The larger draw is wine, stored in old limestone mines so long that you drive through them. Governments advise against travel to the breakaway region of Transnistria.
highlights: [Underground streets of bottles at Cricova, Pickles and cheese at the Central Market, Local reds for very little]
bestMonths: [5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [1, 4, 9, 17, 22, 26, 29, 28, 22, 15, 8, 3]
  lowC: [-4, -3, 1, 6, 12, 16, 18, 17, 12, 7, 2, -2]
  rainDays: [6, 6, 6, 6, 7, 8, 7, 5, 5, 5, 6, 6]
closingDays: Jan 1,Jan 7,Dec 25 off
transport: { mode: taxi, kmh: 23, accessMinutes: 8, advice: "Trolleybuses cost a few lei, paid to the conductor. Taxis ordered by app are cheap enough for the wineries." }
areas:
  - { name: Centru, at: [47.0245, 28.8320], stay: true, about: "The grid on either side of Ștefan cel Mare Boulevard." }
  - { name: Cricova, at: [47.1380, 28.8560], about: "A wine town just north of the city." }
  - { name: Mileștii Mici, at: [46.9210, 28.8210], about: "A quarry village half an hour south." }
hubs:
  - { name: Chișinău Airport, is: airport, code: RMO, at: [46.9355, 28.9350], by: taxi, minutes: 25, how: "Order a taxi at the desk or by app, or take trolleybus 30." }
  - { name: Chișinău station, is: station, at: [47.0128, 28.8597], by: taxi, minutes: 12, how: "The night train from Bucharest arrives at the south-east end of the centre." }
dishes:
  - { name: plăcinte, for: snack, about: "Flat pies of curd cheese, cabbage or sour cherry." }
  - { name: mămăligă, for: meal, about: "Polenta with stewed pork, ewe's cheese and soured cream." }
  - { name: Fetească Neagră, for: drink, about: "A dark, plummy red from a native grape." }
sights:
  - { name: Cricova cellars, aka: [Cricova winery], is: activity, area: Cricova, at: [47.1380, 28.8560], fame: 5, minutes: 120, tags: [food, history], setting: indoor, price: 3, hours: "09:00-17:00", book: required, kids: dull,
      why: "An electric train down Cabernet Street", about: "Sparkling wine matures in tunnels where it stays about 12 degrees." }
  - { name: Nativity Cathedral, is: church, area: Centru, at: [47.0264, 28.8343], fame: 5, minutes: 40, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "Dome, belfry and triumphal arch in line", about: "The 1830s centrepiece of the city stands in its own park." }
  - { name: Mileștii Mici cellars, is: activity, area: Mileștii Mici, at: [46.9210, 28.8210], fame: 4, minutes: 110, tags: [food], setting: indoor, price: 3, hours: "Mo-Sa 09:00-17:00", book: required, kids: dull,
      why: "The largest wine collection on record", about: "Around a million and a half bottles lie in a former mine." }
  - { name: Ștefan cel Mare Park, is: park, area: Centru, at: [47.0250, 28.8285], fame: 4, minutes: 35, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Poets' busts and a fountain", about: "Pushkin walked here during his three years of exile." }
  - { name: National Museum of History, is: museum, area: Centru, at: [47.0225, 28.8280], fame: 4, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Tu-Th,Sa,Su 10:00-17:00",
      why: "Ancient helmets and a battle diorama", about: "A former boys' school, with a basement room on the Soviet deportations." }
  - { name: Museum of Ethnography and Natural History, is: museum, area: Centru, at: [47.0232, 28.8197], fame: 4, minutes: 70, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Carpets and a giant tusked skeleton", about: "Moldova's oldest museum has a Moorish front and vivid murals." }
  - { name: Central Market, aka: [Piața Centrală], is: market, area: Centru, at: [47.0195, 28.8430], fame: 3, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 07:00-16:00", best: morning,
      why: "Taste your way round the cheese hall", about: "Several crowded blocks of produce from the villages." }
  - { name: Valea Morilor Park, is: park, area: Centru, at: [47.0195, 28.8150], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, kids: great,
      why: "A cascade staircase down to a lake", about: "Young Communists dug the basin in the early 1950s." }
  - { name: National Art Museum, is: gallery, area: Centru, at: [47.0220, 28.8302], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Village icons and Bessarabian painters", about: "A restored girls' school displays local work from five centuries." }
  - { name: Ciuflea Monastery, is: church, area: Centru, at: [47.0127, 28.8478], fame: 2, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Sky-blue walls and nine gold domes", about: "It served as the cathedral when the Soviets closed the real one." }
eateries:
  - { name: La Taifas, area: Centru, at: [47.0215, 28.8275], cuisine: [moldovan], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Polenta cut with thread, in a cellar" }
  - { name: Vatra Neamului, area: Centru, at: [47.0218, 28.8305], cuisine: [moldovan], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Rabbit and noodle soup among antiques" }
  - { name: Pegas, area: Centru, at: [47.0290, 28.8520], cuisine: [grill, moldovan], price: 3, serves: [lunch, dinner], hours: "11:00-23:00", why: "Steaks and a long Moldovan wine list" }
