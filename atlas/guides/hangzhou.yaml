name: Hangzhou
aka: [Hangchow]
depth: short
country: CN
region: asia
timeZone: Asia/Shanghai
at: [30.2560, 120.1600]
categories: [city]
tagline: Willows, causeways and green tea
expect: >-
  Poets have praised West Lake for a thousand years, and three of its sides are still temples, woods and tea fields.
  The fourth is a rich technology city. Go out early, because the shore is thronged at weekends and impassable on national holidays; July and August are very hot.
highlights: [West Lake in morning mist, Rock Buddhas at Lingyin, Dragon Well tea where it grows]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [2, 3]
climate:
  highC: [9, 11, 16, 22, 27, 29, 34, 33, 28, 23, 18, 11]
  lowC: [2, 4, 8, 13, 18, 22, 26, 25, 21, 16, 10, 4]
  rainDays: [9, 9, 12, 11, 11, 13, 10, 11, 9, 6, 7, 7]
transport: { mode: taxi, kmh: 20, accessMinutes: 9, advice: "The metro reaches only the lake's east shore; beyond it use buses, DiDi or shared bicycles, all paid through Alipay. Carry your passport for tickets." }
areas:
  - { name: Hubin, at: [30.2500, 120.1620], stay: true, about: "The city shore and the old streets behind it." }
  - { name: West Lake, at: [30.2460, 120.1380], about: "Causeways, islands and gardens." }
  - { name: Western Hills, at: [30.2330, 120.1020], about: "Monasteries and tea villages." }
  - { name: Gongshu, at: [30.3200, 120.1350], about: "Old wharves on the Grand Canal." }
hubs:
  - { name: Hangzhou Xiaoshan Airport, is: airport, code: HGH, at: [30.2360, 120.4320], by: metro, minutes: 70, how: "Take fast line 19 and change to line 1 for Longxiangqiao." }
  - { name: Hangzhou East station, is: station, at: [30.2935, 120.2085], by: metro, minutes: 30, how: "Line 1 runs to the lake shore." }
dishes:
  - { name: Dongpo pork, for: meal, about: "A cube of belly braised in rice wine and soy." }
  - { name: Longjing prawns, for: meal, about: "Small river prawns tossed with tea leaves." }
  - { name: Dragon Well tea, for: drink, diets: [vegetarian, vegan], about: "Flat, pan-fired green leaves, best from the April picking." }
sights:
  - { name: West Lake island boat, aka: [Three Pools Mirroring the Moon], is: boat, area: Hubin, at: [30.2540, 120.1570], fame: 5, minutes: 120, tags: [views, nature], setting: outdoor, price: 1, hours: "08:00-16:30", kids: great,
      why: "Ponds in an island in a lake", about: "Ferries land beside the stone lanterns pictured on the one-yuan note." }
  - { name: Lingyin Temple, aka: [Feilai Feng], is: temple, area: Western Hills, at: [30.2428, 120.0967], fame: 5, minutes: 160, tags: [religion, art, history], setting: mixed, price: 0, hours: "07:30-17:00", best: morning, book: required, effort: moderate,
      why: "Hundreds of Buddhas cut into a cliff", about: "The carvings line a stream in front of one of China's largest monasteries." }
  - { name: Su Causeway, is: park, area: West Lake, at: [30.2450, 120.1335], fame: 5, minutes: 75, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Six humped bridges under willows", about: "A poet-governor had it piled up from lake mud around 1090." }
  - { name: Leifeng Pagoda, is: viewpoint, area: West Lake, at: [30.2339, 120.1450], fame: 4, minutes: 60, tags: [views, history], setting: mixed, price: 1, hours: "08:00-17:30", best: sunset,
      why: "The whole lake, by lift", about: "Rebuilt in 2002 above the bricks that imprisoned the legendary White Snake." }
  - { name: Longjing Village, is: nature, area: Western Hills, at: [30.2210, 120.1020], fame: 4, minutes: 110, tags: [nature, food], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Paths through the tea terraces", about: "Growers pour their own leaf on their porches; agree the price first." }
  - { name: Broken Bridge and Bai Causeway, aka: [Broken Bridge], is: landmark, area: West Lake, at: [30.2610, 120.1470], fame: 4, minutes: 50, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Kite flyers and lotus beds", about: "The bridge is whole, and leads on to Solitary Hill." }
  - { name: Hefang Street, is: quarter, area: Hubin, at: [30.2425, 120.1640], fame: 4, minutes: 70, tags: [shopping, food], setting: outdoor, price: 0, hours: "09:00-22:00", best: evening,
      why: "Fans, scissors and hammered sweets", about: "A restored shopping street from the Song dynasty capital." }
  - { name: China National Tea Museum, is: museum, area: Western Hills, at: [30.2350, 120.1160], fame: 3, minutes: 70, tags: [food, history], setting: mixed, price: 0, hours: "Tu-Su 09:00-16:30",
      why: "Every kind of leaf explained", about: "Low pavilions stand in their own plantation." }
  - { name: China National Silk Museum, is: museum, area: West Lake, at: [30.2250, 120.1465], fame: 3, minutes: 85, tags: [art, history], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", kids: great,
      why: "Silkworms and working drawlooms", about: "Robes and Silk Road fragments span five thousand years." }
  - { name: Baoshi Hill, aka: [Baochu Pagoda], is: viewpoint, area: West Lake, at: [30.2633, 120.1435], fame: 3, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Red boulders by a needle pagoda", about: "A short climb from the north shore." }
  - { name: Hu Qing Yu Tang, is: museum, area: Hubin, at: [30.2415, 120.1645], fame: 2, minutes: 45, tags: [history, science], setting: indoor, price: 1, hours: "09:00-16:30",
      why: "An 1870s pharmacy still dispensing", about: "Herbs are weighed out in carved and gilded halls." }
  - { name: Gongchen Bridge, is: quarter, area: Gongshu, at: [30.3205, 120.1345], fame: 3, minutes: 90, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Barges on the canal to Beijing", about: "Warehouses beside the three stone arches now hold craft museums." }
eateries:
  - { name: Lou Wai Lou, area: West Lake, at: [30.2530, 120.1365], cuisine: [chinese], price: 3, serves: [lunch, dinner], hours: "11:00-14:00,17:00-20:00", why: "Beggar's chicken on the lake since 1848" }
  - { name: Zhiweiguan, area: Hubin, at: [30.2550, 120.1600], cuisine: [chinese], price: 1, serves: [breakfast, lunch, dinner], hours: "07:30-20:30", why: "Soup dumplings in a 1913 snack hall" }
  - { name: Kuiyuanguan, area: Hubin, at: [30.2525, 120.1660], cuisine: [noodles], price: 1, serves: [lunch, dinner], hours: "10:30-20:00", why: "Eel and prawn noodles on Jiefang Road" }
  - { name: Green Tea Longjing Road, area: Western Hills, at: [30.2410, 120.1180], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-20:30", why: "Wooden decks over a lotus pond" }
