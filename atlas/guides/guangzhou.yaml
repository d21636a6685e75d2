name: Guangzhou
aka: [Canton]
depth: short
country: CN
region: asia
timeZone: Asia/Shanghai
at: [23.1250, 113.2640]
categories: [city]
tagline: Morning tea in old Canton
expect: >-
  China's oldest trading port is the home of dim sum, with arcaded streets and clan temples in the west and a new skyline in the east.
  It is hot and wet from April to September, and the Canton Fair fills hotels each April and October. Museums often need booking with a passport, and nearly everything is paid by Alipay or WeChat.
highlights: [Dim sum in a garden teahouse, Carved roofs at the Chen Clan Hall, Canton Tower from the river]
bestMonths: [3, 10, 11, 12]
nights: [2, 4]
climate:
  highC: [19, 20, 22, 27, 30, 32, 33, 33, 32, 29, 25, 21]
  lowC: [11, 13, 16, 20, 23, 25, 26, 26, 24, 21, 16, 12]
  rainDays: [5, 8, 12, 13, 15, 17, 14, 14, 10, 4, 4, 4]
transport: { mode: metro, kmh: 30, accessMinutes: 14, advice: "The metro reaches every sight and is crushed at rush hour. Pay by Alipay QR code, and use DiDi for taxis." }
areas:
  - { name: Yuexiu, at: [23.1300, 113.2620], stay: true, about: "The centre of the city for two thousand years." }
  - { name: Liwan, at: [23.1170, 113.2380], stay: true, about: "The merchants' west end of arcades and teahouses." }
  - { name: Zhujiang New Town, at: [23.1170, 113.3190], stay: true, about: "Skyscrapers and showpiece buildings on the river." }
  - { name: Baiyun, at: [23.1600, 113.2900], about: "The green ridge north of the centre." }
hubs:
  - { name: Guangzhou Baiyun Airport, is: airport, code: CAN, at: [23.3925, 113.2990], by: metro, minutes: 65, how: "Take line 3 and change to line 2; check which terminal your flight uses." }
  - { name: Guangzhou South station, is: station, at: [22.9915, 113.2640], by: metro, minutes: 45, how: "Line 2 runs directly to the old centre." }
dishes:
  - { name: har gow, for: meal, about: "Translucent prawn dumplings, the test of any teahouse." }
  - { name: roast goose, for: meal, about: "Lacquered, chopped on the bone and served with plum sauce." }
  - { name: double-skin milk, for: snack, diets: [vegetarian], about: "A soft steamed pudding of buffalo milk." }
sights:
  - { name: Canton Tower, is: viewpoint, area: Zhujiang New Town, at: [23.1090, 113.3190], fame: 5, minutes: 100, tags: [views, architecture], setting: mixed, price: 2, hours: "09:30-22:30", best: sunset, kids: great, book: advised,
      why: "A twisted 600-metre lattice", about: "Dearer tickets add glass cabins that creep round the roof." }
  - { name: Chen Clan Ancestral Hall, is: museum, area: Liwan, at: [23.1295, 113.2405], fame: 5, minutes: 80, tags: [architecture, art], setting: mixed, price: 1, hours: "We-Mo 09:00-17:30", book: advised,
      why: "Whole operas modelled along the roof", about: "Every surface of this 1890s academy is carved, and its rooms show Cantonese crafts." }
  - { name: Shamian Island, aka: [Shamian], is: quarter, area: Liwan, at: [23.1095, 113.2395], fame: 5, minutes: 70, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Consulates under banyan trees", about: "Britain and France held this sandbank from 1861." }
  - { name: Museum of the Nanyue King, is: museum, area: Yuexiu, at: [23.1405, 113.2557], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:30",
      why: "A jade suit sewn with red silk", about: "Walk into a tomb of 122 BC that builders found untouched in 1983." }
  - { name: Pearl River night cruise, aka: [Tianzi Wharf], is: boat, area: Yuexiu, at: [23.1180, 113.2660], fame: 4, minutes: 80, tags: [views], setting: mixed, price: 2, hours: "19:00-22:00", best: evening, kids: great,
      why: "Bridges and towers in coloured light", about: "Boats run from Tianzi Wharf to the new town and back." }
  - { name: Yongqingfang, aka: [Enning Road], is: quarter, area: Liwan, at: [23.1175, 113.2325], fame: 4, minutes: 80, tags: [architecture, local-life, music], setting: outdoor, price: 0, hours: "24/7",
      why: "Grey-brick lanes of the opera singers", about: "Restored houses include the home of Bruce Lee's father." }
  - { name: Temple of the Six Banyan Trees, is: temple, area: Yuexiu, at: [23.1310, 113.2548], fame: 3, minutes: 40, tags: [religion], setting: outdoor, price: 0, hours: "08:30-17:00",
      why: "A red and white pagoda among flats", about: "The poet Su Dongpo gave this sixth-century monastery its name." }
  - { name: Yuexiu Park, is: park, area: Yuexiu, at: [23.1425, 113.2600], fame: 4, minutes: 90, tags: [nature, history, local-life], setting: outdoor, price: 0, hours: "06:00-21:00", best: morning, effort: moderate, kids: great,
      why: "Five stone rams and pensioners' choirs", about: "A Ming watchtower and a length of city wall survive on its hills." }
  - { name: Sacred Heart Cathedral, is: church, area: Yuexiu, at: [23.1173, 113.2548], fame: 3, minutes: 30, tags: [architecture, religion], setting: mixed, price: 0, hours: "Tu-Fr 09:00-11:30,14:30-17:00; Sa 09:00-16:00",
      why: "French Gothic in solid granite", about: "Its spires rise from streets of dried-seafood wholesalers." }
  - { name: Guangdong Museum, is: museum, area: Zhujiang New Town, at: [23.1175, 113.3212], fame: 3, minutes: 110, tags: [history, art, science], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", book: required, kids: great,
      why: "Gilt woodcarving and whale skeletons", about: "A building like a lacquer box, across the square from Zaha Hadid's opera house." }
  - { name: Beijing Road, is: quarter, area: Yuexiu, at: [23.1250, 113.2640], fame: 3, minutes: 60, tags: [shopping, history], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Ancient road layers under glass", about: "The Dafo Temple glows gold just off the shopping street." }
  - { name: Baiyun Mountain cable car, is: nature, area: Baiyun, at: [23.1590, 113.2890], fame: 3, minutes: 160, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-17:30", effort: moderate,
      why: "Cooler air and tofu pudding at the top", about: "Paved walks link lookouts and temples along the ridge." }
eateries:
  - { name: Guangzhou Restaurant Wenchang, area: Liwan, at: [23.1175, 113.2405], cuisine: [cantonese, dim-sum], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-15:00,17:30-21:00", why: "Dim sum round a courtyard since 1935" }
  - { name: Panxi Restaurant, area: Liwan, at: [23.1240, 113.2295], cuisine: [cantonese, dim-sum], price: 2, serves: [breakfast, lunch, dinner], hours: "07:30-14:30,17:30-21:00", why: "Teahouse pavilions on Liwan Lake" }
  - { name: Tao Tao Ju, area: Liwan, at: [23.1163, 113.2385], cuisine: [cantonese, dim-sum], price: 2, serves: [lunch, dinner], hours: "09:00-21:00", why: "Stained glass and prawn dumplings" }
  - { name: Nanxin Milk Desserts, area: Liwan, at: [23.1162, 113.2380], cuisine: [desserts], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-22:00", why: "Milk puddings at shared tables" }
