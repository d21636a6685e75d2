name: Jeju
aka: [Jeju Island, Jeju City, Jejudo, Cheju]
depth: short
country: KR
region: asia
timeZone: Asia/Seoul
at: [33.5100, 126.5220]
categories: [adventure, beach]
rhythm: nature
tagline: Craters, tangerines and diving women
expect: >-
  Jeju is one big volcano with hundreds of small cones on its flanks, black rock shores and tangerine groves behind lava walls.
  It is 70 kilometres long and the sights are spread round the edge, so take one side a day. It is often windy, and the summit trails of Hallasan must be booked online.
highlights: [Morning on the rim of Seongsan, A waterfall that drops into the sea, Black pork on the grill]
bestMonths: [4, 5, 6, 9, 10, 11]
nights: [3, 5]
climate:
  highC: [9, 10, 13, 18, 22, 25, 29, 30, 26, 22, 16, 11]
  lowC: [4, 4, 7, 11, 15, 19, 24, 25, 21, 16, 10, 6]
  rainDays: [8, 7, 9, 8, 8, 10, 10, 11, 9, 5, 7, 8]
transport: { mode: car, kmh: 35, accessMinutes: 12, advice: "A hired car needs an international driving permit. Express buses circle and cross the island slowly, and taxis can be taken by the day.", links: [[Jeju City, Seogwipo, car, 70]] }
areas:
  - { name: Jeju City, at: [33.5100, 126.5220], stay: true, about: "The capital, beside the airport on the north coast." }
  - { name: Seogwipo, at: [33.2480, 126.5600], stay: true, about: "The warmer south, with cliffs and resort hotels." }
  - { name: East Jeju, at: [33.4700, 126.8200], about: "Grassy cones, carrot fields and divers' villages." }
  - { name: West Jeju, at: [33.3500, 126.2700], about: "Tea slopes and sunset beaches." }
  - { name: Hallasan, at: [33.3925, 126.4950], about: "The national park on the central mountain." }
hubs:
  - { name: Jeju Airport, is: airport, code: CJU, at: [33.5070, 126.4930], by: taxi, minutes: 15, how: "The old town is a short taxi or bus ride east." }
dishes:
  - { name: black pork, for: meal, about: "Thick cuts grilled at the table and dipped in anchovy sauce." }
  - { name: abalone porridge, for: meal, about: "Rice cooked green with the shellfish and sesame oil." }
  - { name: gogi guksu, for: meal, about: "Noodles in pork broth under slices of boiled belly." }
sights:
  - { name: Seongsan Ilchulbong, aka: [Sunrise Peak], is: hike, area: East Jeju, at: [33.4620, 126.9365], fame: 5, minutes: 100, tags: [nature, views], setting: outdoor, price: 1, hours: "07:00-17:00", best: morning, effort: moderate,
      why: "A green crater standing in the sea", about: "Stairs reach the rim in about 25 minutes.", tip: "The summit path closes on the first Monday of each month." }
  - { name: Hallasan Eoseungsaengak trail, aka: [Eorimok], is: hike, area: Hallasan, at: [33.3925, 126.4950], fame: 5, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-16:00", effort: moderate,
      why: "The big volcano without the nine hours", about: "A short forest climb from Eorimok faces the main peak and needs no booking." }
  - { name: Jeongbang Waterfall, is: nature, area: Seogwipo, at: [33.2448, 126.5716], fame: 4, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "09:00-17:00", effort: moderate, kids: great,
      why: "A 23-metre fall onto the shore", about: "Steps lead down to boulders wet with spray." }
  - { name: Jusangjeolli Cliffs, aka: [Daepo Jusangjeolli Cliff], is: nature, area: Seogwipo, at: [33.2378, 126.4250], fame: 4, minutes: 40, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Surf breaking on basalt columns", about: "A boardwalk overlooks lava that cracked into hexagons." }
  - { name: Dongmun Market, is: market, area: Jeju City, at: [33.5118, 126.5262], fame: 4, minutes: 60, tags: [food, local-life], setting: indoor, price: 0, hours: "08:00-22:00", best: evening,
      why: "Silver hairtail and flame-throwing cooks", about: "Night stalls open at gate 8 as the fishmongers pack up." }
  - { name: Hyeopjae Beach, is: beach, area: West Jeju, at: [33.3940, 126.2395], fame: 4, minutes: 100, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "White sand between black rocks", about: "Shallow water faces the little cone of Biyangdo." }
  - { name: Haenyeo Museum, is: museum, area: East Jeju, at: [33.5236, 126.8634], fame: 3, minutes: 60, tags: [history, local-life], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00; Jan 1 off",
      why: "Women who dive into their eighties", about: "Tools, songs and interviews explain harvesting the seabed on one breath." }
  - { name: Osulloc Tea Museum, is: museum, area: West Jeju, at: [33.3059, 126.2895], fame: 3, minutes: 60, tags: [food, nature], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "Green-tea ice cream beside the bushes", about: "More café than museum, with fields that you can walk in." }
  - { name: Jeju Stone Park, is: park, area: East Jeju, at: [33.4485, 126.6590], fame: 3, minutes: 120, tags: [art, nature, history], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00; Jan 1 off",
      why: "Stone grandfathers in a misty forest", about: "Lava figures and thatched houses illustrate the island's creation myth." }
  - { name: Seongeup Folk Village, is: quarter, area: East Jeju, at: [33.3865, 126.8010], fame: 3, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Thatch roped down against the wind", about: "A walled county seat where some houses are still homes." }
  - { name: Arte Museum Jeju, is: gallery, area: West Jeju, at: [33.3967, 126.3450], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "10:00-19:00", kids: great,
      why: "Projected waves for a wet day", about: "Rooms of light and mirrors in a former loudspeaker factory." }
  - { name: Hamdeok Beach, is: beach, area: East Jeju, at: [33.5432, 126.6695], fame: 3, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Turquoise shallows near the city", about: "A footpath climbs the grassy cone at its east end." }
eateries:
  - { name: Ujin Haejangguk, area: Jeju City, at: [33.5115, 126.5200], cuisine: [korean], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-21:30", why: "Thick bracken and pork soup" }
  - { name: Olle Guksu, area: Jeju City, at: [33.4915, 126.4972], cuisine: [noodles], price: 1, serves: [lunch], hours: "Mo-Sa 08:30-15:00", why: "Pork noodles and nothing else" }
  - { name: Donsadon, area: Jeju City, at: [33.4789, 126.4640], cuisine: [korean, grill], price: 3, serves: [dinner], hours: "We-Mo 13:00-21:30", why: "Slabs of pork over coal briquettes" }
  - { name: Myeongjin Jeonbok, area: East Jeju, at: [33.5325, 126.8500], cuisine: [korean, seafood], price: 2, serves: [lunch, dinner], hours: "We-Mo 09:30-20:30", why: "Abalone rice in a stone pot" }
  - { name: Negeori Sikdang, area: Seogwipo, at: [33.2485, 126.5592], cuisine: [korean, seafood], price: 2, serves: [lunch, dinner], hours: "08:00-21:00", why: "Hairtail stewed, grilled or in soup" }
