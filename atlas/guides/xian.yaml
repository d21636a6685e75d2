name: Xi'an
aka: [Xian, Sian, Chang'an]
depth: short
country: CN
region: asia
timeZone: Asia/Shanghai
at: [34.2610, 108.9423]
categories: [city]
tagline: A clay army and belt-wide noodles
expect: >-
  The Silk Road began at this capital of thirteen dynasties, which keeps a complete city wall and a Muslim quarter devoted to eating.
  The Terracotta Army is an hour east and crowded all day. Book big sights ahead with your passport, set up Alipay, and avoid the first weeks of May and October.
highlights: [The first sight of Pit 1, Cycling on top of the wall, Cumin lamb in the Muslim Quarter]
bestMonths: [4, 5, 9, 10]
nights: [2, 4]
climate:
  highC: [5, 10, 16, 22, 27, 32, 33, 31, 26, 20, 13, 7]
  lowC: [-3, 0, 5, 10, 15, 20, 23, 21, 16, 10, 3, -2]
  rainDays: [2, 3, 4, 5, 7, 6, 8, 7, 9, 8, 4, 2]
transport: { mode: metro, kmh: 29, accessMinutes: 14, advice: "The metro takes an Alipay QR code. A DiDi car is much the quickest way to the Terracotta Army.", links: [[Walled City, Lintong, taxi, 65], [Yanta, Lintong, taxi, 60]] }
areas:
  - { name: Walled City, at: [34.2600, 108.9423], stay: true, about: "The Ming rectangle centred on the Bell Tower." }
  - { name: Yanta, at: [34.2220, 108.9550], about: "Pagodas, museums and malls south of the wall." }
  - { name: Lintong, at: [34.3740, 109.2410], about: "Pomegranate country under Mount Li." }
hubs:
  - { name: Xi'an Xianyang Airport, is: airport, code: XIY, at: [34.4400, 108.7600], by: metro, minutes: 80, how: "Take line 14 to the North station, then line 2." }
  - { name: Xi'an North station, is: station, at: [34.3775, 108.9340], by: metro, minutes: 40, how: "Line 2 runs straight to the Bell Tower." }
dishes:
  - { name: biangbiang noodles, for: meal, about: "Hand-slapped ribbons under chilli and sizzling oil." }
  - { name: yangrou paomo, for: meal, diets: [halal], about: "Mutton soup poured over flatbread that you crumble yourself." }
  - { name: roujiamo, for: snack, about: "Chopped stewed meat in a crisp bun." }
sights:
  - { name: Terracotta Army, aka: [Terracotta Warriors, Bingmayong], is: museum, area: Lintong, at: [34.3850, 109.2731], fame: 5, minutes: 200, tags: [history, art], setting: indoor, price: 2, hours: "08:30-17:00", book: required, effort: moderate,
      why: "Thousands of soldiers, no two alike", about: "Farmers digging a well in 1974 struck the First Emperor's buried guard." }
  - { name: Xi'an City Wall, aka: [Yongning Gate, Fortifications of Xi'an], is: landmark, area: Walled City, at: [34.2530, 108.9423], fame: 5, minutes: 130, tags: [history, views, sport], setting: outdoor, price: 1, hours: "08:00-22:00", best: sunset, kids: great, effort: moderate,
      why: "Fourteen kilometres by hired bicycle", about: "The Ming rampart is as wide as a road, and the south gate stays open latest." }
  - { name: Muslim Quarter, aka: [Huimin Street], is: market, area: Walled City, at: [34.2640, 108.9385], fame: 5, minutes: 90, tags: [food, local-life], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "Smoke, flatbread and pomegranate juice", about: "Hui families cook along these lanes, which get better the further west you go." }
  - { name: Giant Wild Goose Pagoda, is: temple, area: Yanta, at: [34.2198, 108.9594], fame: 4, minutes: 80, tags: [history, religion], setting: mixed, price: 1, hours: "08:30-17:00",
      why: "Built for scriptures carried from India", about: "The monk Xuanzang translated them here in the seventh century." }
  - { name: Shaanxi History Museum, is: museum, area: Yanta, at: [34.2255, 108.9505], fame: 4, minutes: 135, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:30", book: required,
      why: "Zhou bronzes and Tang gold", about: "The pick of the province's tombs and hoards.", tip: "Free tickets are released online days ahead and vanish in minutes." }
  - { name: Great Mosque of Xi'an, is: mosque, area: Walled City, at: [34.2633, 108.9365], fame: 4, minutes: 45, tags: [religion, architecture], setting: outdoor, price: 1, hours: "08:30-18:00",
      why: "A minaret shaped like a pagoda", about: "Garden courtyards lead to a prayer hall reserved for Muslims." }
  - { name: Bell Tower, aka: [Bell Tower of Xi'an], is: landmark, area: Walled City, at: [34.2610, 108.9423], fame: 4, minutes: 35, tags: [architecture, views], setting: mixed, price: 1, hours: "08:30-18:00",
      why: "The hub of the four great avenues", about: "An underpass reaches the 1384 pavilion on its roundabout." }
  - { name: Small Wild Goose Pagoda and Xi'an Museum, aka: [Small Wild Goose Pagoda], is: museum, area: Walled City, at: [34.2408, 108.9373], fame: 3, minutes: 100, tags: [history, nature], setting: mixed, price: 0, hours: "We-Mo 09:00-17:00", book: required,
      why: "A quiet park and glazed Tang horses", about: "An earthquake shook the top off the tower in 1556." }
  - { name: Huaqing Palace, aka: [Huaqing Pool], is: palace, area: Lintong, at: [34.3640, 109.2075], fame: 3, minutes: 100, tags: [history, nature], setting: outdoor, price: 2, hours: "08:00-17:30",
      why: "The hot baths of an emperor's favourite", about: "Chiang Kai-shek was kidnapped by his own generals in these gardens." }
  - { name: Grand Tang Mall, aka: [Datang Everbright City], is: quarter, area: Yanta, at: [34.2140, 108.9594], fame: 4, minutes: 80, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "18:00-23:00", best: evening, kids: great,
      why: "Lanterns and crowds in Tang costume", about: "A floodlit boulevard with free street performances." }
  - { name: Shuyuanmen, is: quarter, area: Walled City, at: [34.2542, 108.9455], fame: 3, minutes: 45, tags: [art, shopping], setting: outdoor, price: 0, hours: "09:30-19:00",
      why: "Brushes, seals and ink rubbings", about: "The calligraphers' street leads to the Forest of Steles." }
  - { name: Guangren Temple, is: temple, area: Walled City, at: [34.2755, 108.9210], fame: 2, minutes: 40, tags: [religion], setting: mixed, price: 0, hours: "08:30-17:00",
      why: "Prayer wheels in a corner of the wall", about: "Tibetan lamas lodged here on their way to Beijing." }
eateries:
  - { name: De Fa Chang, area: Walled City, at: [34.2620, 108.9405], cuisine: [dumplings], price: 2, serves: [lunch, dinner], hours: "11:00-14:00,17:00-20:30", kids: great, why: "Dumplings shaped like ducks and walnuts" }
  - { name: Tong Sheng Xiang, area: Walled City, at: [34.2620, 108.9410], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [halal], hours: "10:00-21:00", why: "Paomo by the Bell Tower since 1920" }
  - { name: Jia San Soup Dumplings, area: Walled City, at: [34.2635, 108.9386], cuisine: [dumplings], price: 1, serves: [lunch, dinner], diets: [halal], hours: "09:00-22:00", why: "Beef buns full of scalding broth" }
  - { name: Fan Ji, area: Walled City, at: [34.2590, 108.9388], cuisine: [chinese], price: 1, serves: [lunch, snack], hours: "08:00-20:00", why: "Pork roujiamo on Zhubashi Street" }
