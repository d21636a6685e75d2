name: Malacca
aka: [Melaka, Malacca City]
depth: short
country: MY
region: asia
timeZone: Asia/Kuala_Lumpur
at: [2.1955, 102.2475]
categories: [city]
tagline: A spice port with four past owners
expect: >-
  Sultans, Portuguese, Dutch and British held this port in turn, and Straits Chinese merchants built its best houses.
  The old town is tiny and can be walked in a day. Weekends bring the night market and heavy crowds, while on Tuesday and Wednesday much is shut.
highlights: [Red Dutch buildings on the square, A Peranakan family's town house, The river lit at night]
bestMonths: [1, 2, 3, 6, 7]
nights: [1, 2]
climate:
  highC: [32, 33, 33, 33, 32, 32, 31, 31, 31, 32, 31, 31]
  lowC: [23, 24, 24, 24, 24, 24, 24, 24, 24, 24, 24, 23]
  rainDays: [7, 7, 10, 13, 12, 10, 12, 12, 13, 14, 17, 11]
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "Walk the centre and use Grab beyond it. The flashing, musical trishaws are a ride in themselves; agree the fare first." }
areas:
  - { name: Chinatown, at: [2.1965, 102.2465], stay: true, about: "Shophouses and temples west of the river." }
  - { name: Bandar Hilir, at: [2.1915, 102.2505], about: "The colonial hill and the reclaimed land below it." }
hubs:
  - { name: Melaka Sentral, is: coach, at: [2.2210, 102.2495], by: taxi, minutes: 15, how: "Take a Grab or bus 17 to Dutch Square." }
  - { name: Kuala Lumpur Airport, is: airport, code: KUL, at: [2.7550, 101.7050], by: bus, minutes: 150, how: "Direct coaches run from both terminals." }
dishes:
  - { name: chicken rice balls, for: meal, about: "Poached chicken with its rice rolled like ping-pong balls." }
  - { name: ayam pongteh, for: meal, about: "Nyonya chicken and potato stewed in bean paste." }
  - { name: cendol, for: snack, diets: [vegetarian], about: "Shaved ice soaked in the local smoky palm sugar." }
sights:
  - { name: Dutch Square, aka: [Red Square, Stadthuys], is: square, area: Bandar Hilir, at: [2.1943, 102.2490], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "A town hall and church painted brick red", about: "The governors' offices date from about 1650." }
  - { name: Jonker Street, aka: [Jonker Walk], is: quarter, area: Chinatown, at: [2.1958, 102.2468], fame: 5, minutes: 60, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Antiques and pineapple tarts", about: "Clan halls alternate with shops along the main street of Chinatown." }
  - { name: St Paul's Hill and A Famosa, aka: [A Famosa], is: ruins, area: Bandar Hilir, at: [2.1920, 102.2502], fame: 5, minutes: 55, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, kids: great,
      why: "A roofless church above a lone gate", about: "They are all that is left of the Portuguese fortress." }
  - { name: Baba and Nyonya Heritage Museum, is: museum, area: Chinatown, at: [2.1953, 102.2467], fame: 4, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "We-Su 10:00-16:15",
      why: "Four generations of one rich household", about: "Blackwood furniture and a gilded stair fill the Chan family home." }
  - { name: Cheng Hoon Teng, is: temple, area: Chinatown, at: [2.1976, 102.2469], fame: 4, minutes: 30, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "Malaysia's oldest Chinese temple", about: "A mosque and a Hindu shrine share its street." }
  - { name: Melaka River Cruise, is: boat, area: Bandar Hilir, at: [2.1915, 102.2460], fame: 4, minutes: 55, tags: [views], setting: outdoor, price: 1, hours: "09:00-23:00", best: evening, kids: great,
      why: "Murals and bridges in coloured light", about: "Open launches go upstream past a Malay village and back." }
  - { name: Straits Mosque, aka: [Masjid Selat Melaka], is: mosque, area: Bandar Hilir, at: [2.1790, 102.2490], fame: 4, minutes: 45, tags: [religion, views], setting: outdoor, price: 0, hours: "09:00-19:30; Fr 15:00-19:30", best: sunset,
      why: "It seems to float at high tide", about: "Robes are lent to visitors between prayers." }
  - { name: Jonker night market, is: market, area: Chinatown, at: [2.1968, 102.2457], fame: 4, minutes: 75, tags: [food, local-life], setting: outdoor, price: 0, hours: "Fr-Su 18:00-23:30", best: evening,
      why: "Snacks and pensioners' karaoke", about: "The street is shoulder to shoulder on weekend nights." }
  - { name: Sultanate Palace Museum, is: museum, area: Bandar Hilir, at: [2.1929, 102.2513], fame: 3, minutes: 50, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "A timber palace rebuilt from a chronicle", about: "Tableaux show foreign traders before the 15th-century court." }
  - { name: Maritime Museum, aka: [Flor de la Mar], is: museum, area: Bandar Hilir, at: [2.1920, 102.2467], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "Climb through a Portuguese carrack", about: "The original sank with the city's looted treasure in 1511." }
  - { name: Kampung Morten, is: quarter, area: Chinatown, at: [2.2025, 102.2505], fame: 2, minutes: 45, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Malay stilt houses among the towers", about: "The river path leads here in twenty minutes." }
eateries:
  - { name: Nancy's Kitchen, area: Chinatown, at: [2.1965, 102.2405], cuisine: [peranakan], price: 2, serves: [lunch], hours: "We-Mo 11:00-16:00", why: "Nyonya staples in Kota Laksamana" }
  - { name: Hoe Kee Chicken Rice, area: Chinatown, at: [2.1952, 102.2478], cuisine: [chinese], price: 1, serves: [lunch], hours: "Th-Tu 09:30-15:00", why: "Rice balls at marble tables" }
  - { name: Geographer Café, area: Chinatown, at: [2.1966, 102.2463], cuisine: [malaysian], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian, vegan], hours: "11:00-22:00", why: "Curry noodles on an open corner" }
  - { name: Pak Putra, area: Chinatown, at: [2.1955, 102.2430], cuisine: [pakistani], price: 1, serves: [dinner], diets: [halal, vegetarian], hours: "Tu-Su 18:00-23:30", why: "Tandoori chicken in a car park" }
