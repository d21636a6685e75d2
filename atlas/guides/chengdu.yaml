name: Chengdu
depth: short
country: CN
region: asia
timeZone: Asia/Shanghai
at: [30.6580, 104.0720]
categories: [city]
tagline: Pandas, teahouses and numbing pepper
expect: >-
  Sichuan's capital is huge but unhurried, and an afternoon in a bamboo chair with a cup of tea counts as sightseeing.
  See the pandas at opening time, before they fall asleep. The sky is usually grey, mild food is hard to find, and you will need Alipay or WeChat and your passport for bookings.
highlights: [Pandas at their bamboo breakfast, Jasmine tea in People's Park, A bubbling red hotpot]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [3, 4]
climate:
  highC: [10, 13, 17, 23, 27, 29, 30, 30, 26, 21, 16, 11]
  lowC: [3, 5, 9, 13, 18, 21, 22, 22, 19, 15, 10, 4]
  rainDays: [2, 3, 5, 7, 9, 10, 12, 11, 10, 7, 3, 2]
transport: { mode: metro, kmh: 30, accessMinutes: 14, advice: "The metro is extensive and signed in English. DiDi cars are cheap and the simplest way to reach the panda base early." }
areas:
  - { name: Jinjiang, at: [30.6560, 104.0750], stay: true, about: "Malls and river bars east of Tianfu Square." }
  - { name: Qingyang, at: [30.6620, 104.0400], stay: true, about: "Parks, shrines and old lanes to the west." }
  - { name: Futoushan, at: [30.7370, 104.1420], about: "Bamboo hills on the northern edge." }
hubs:
  - { name: Chengdu Tianfu Airport, is: airport, code: TFU, at: [30.3130, 104.4440], by: metro, minutes: 80, how: "Take line 18 to the South station and change to line 1." }
  - { name: Chengdu Shuangliu Airport, is: airport, code: CTU, at: [30.5750, 103.9550], by: metro, minutes: 50, how: "Line 10 connects with line 3 for Chunxi Road." }
  - { name: Chengdu East station, is: station, at: [30.6310, 104.1390], by: metro, minutes: 30, how: "Line 2 runs directly to the centre." }
dishes:
  - { name: Sichuan hotpot, for: meal, about: "Beef fat, chillies and peppercorns, with sesame oil for dipping." }
  - { name: mapo tofu, for: meal, about: "Soft curd and minced beef in fermented chilli-bean sauce." }
  - { name: dan dan noodles, for: snack, about: "A small dry bowl with pork crumbs and pickled greens." }
sights:
  - { name: Chengdu Panda Base, aka: [Chengdu Research Base of Giant Panda Breeding], is: zoo, area: Futoushan, at: [30.7360, 104.1430], fame: 5, minutes: 210, tags: [animals, nature], setting: outdoor, price: 1, hours: "08:00-17:00", best: morning, kids: great, book: required, effort: moderate,
      why: "Dozens of pandas, cubs included", about: "A hilly breeding park where the animals are liveliest before ten." }
  - { name: People's Park, aka: [Heming Teahouse], is: park, area: Qingyang, at: [30.6595, 104.0550], fame: 5, minutes: 90, tags: [local-life, nature], setting: outdoor, price: 0, hours: "07:00-21:00", kids: great,
      why: "Tea, ear cleaners and matchmaking", about: "Buy one cup at the century-old lakeside teahouse and the flask is yours all day." }
  - { name: Wuhou Shrine, is: temple, area: Qingyang, at: [30.6480, 104.0460], fame: 4, minutes: 80, tags: [history, nature], setting: mixed, price: 1, hours: "09:00-18:00",
      why: "Red walls and Three Kingdoms heroes", about: "A bamboo-shaded passage leads to the grave mound of Liu Bei." }
  - { name: Jinli, is: quarter, area: Qingyang, at: [30.6478, 104.0475], fame: 4, minutes: 60, tags: [food, shopping], setting: outdoor, price: 0, hours: "09:00-22:00", best: evening,
      why: "Red lanterns and sugar painters", about: "A recreated old street of snack stalls." }
  - { name: Kuanzhai Alleys, aka: [Wide and Narrow Alleys], is: quarter, area: Qingyang, at: [30.6665, 104.0510], fame: 4, minutes: 65, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Courtyards of the Manchu garrison", about: "Three grey-brick lanes, heavily restored and always busy." }
  - { name: Wenshu Monastery, is: temple, area: Jinjiang, at: [30.6780, 104.0700], fame: 4, minutes: 70, tags: [religion, local-life], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "Incense and ginkgoes off the main road", about: "The city's most active Buddhist house has a slender iron pagoda." }
  - { name: Sichuan opera at Shufeng Yayun, is: show, area: Qingyang, at: [30.6620, 104.0430], fame: 4, minutes: 90, tags: [music, art], setting: indoor, price: 2, hours: "20:00-21:30", best: evening, kids: great, book: advised,
      why: "Masks that change in a blink", about: "A teahouse variety bill of puppets, hand shadows and fire-spitting." }
  - { name: Du Fu Thatched Cottage, is: garden, area: Qingyang, at: [30.6625, 104.0265], fame: 4, minutes: 90, tags: [history, nature], setting: outdoor, price: 1, hours: "09:00-18:00",
      why: "A poet's refuge among streams", about: "He wrote some 240 poems here after fleeing rebellion in 759." }
  - { name: Chengdu Museum, is: museum, area: Jinjiang, at: [30.6598, 104.0612], fame: 3, minutes: 110, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 09:00-17:00", book: advised,
      why: "A stone rhino and shadow puppets", about: "Five floors on the city's past, beside Tianfu Square." }
  - { name: Qingyang Palace, aka: [Green Ram Temple], is: temple, area: Qingyang, at: [30.6630, 104.0390], fame: 3, minutes: 50, tags: [religion], setting: mixed, price: 1, hours: "08:30-17:00",
      why: "Rub a bronze goat for luck", about: "Top-knotted Taoist priests tend an eight-sided pavilion." }
  - { name: Taikoo Li and Daci Temple, is: shop, area: Jinjiang, at: [30.6560, 104.0810], fame: 3, minutes: 70, tags: [shopping, architecture], setting: mixed, price: 0, hours: "10:00-22:00",
      why: "Fashion lanes wrapped round a monastery", about: "A giant panda sculpture climbs the mall next door." }
  - { name: Anshun Bridge, is: landmark, area: Jinjiang, at: [30.6443, 104.0835], fame: 3, minutes: 40, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A roofed bridge glowing on the river", about: "Music bars line both banks." }
eateries:
  - { name: Chen Mapo Tofu, area: Qingyang, at: [30.6635, 104.0340], cuisine: [sichuan], price: 2, serves: [lunch, dinner], hours: "11:30-14:00,17:30-20:30", why: "The dish's first makers, on Qinghua Road" }
  - { name: Long Chao Shou, area: Jinjiang, at: [30.6560, 104.0750], cuisine: [sichuan], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Wontons and snack sets on Chunxi Road" }
  - { name: Dongzikou Zhang Lao Er, area: Jinjiang, at: [30.6765, 104.0700], cuisine: [sichuan, noodles], price: 1, serves: [lunch, snack], hours: "10:00-17:30", why: "Sweet-water noodles facing the monastery" }
  - { name: Mi Xun Teahouse, area: Jinjiang, at: [30.6560, 104.0830], cuisine: [vegetarian, sichuan], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-14:00,17:30-21:00", book: advised, why: "Meat-free Sichuan in a courtyard" }
