name: Macau
aka: [Macao, Aomen]
depth: short
country: MO
region: asia
timeZone: Asia/Macau
at: [22.1935, 113.5398]
categories: [city]
tagline: Baroque churches and baccarat
expect: >-
  Portugal ran Macau until 1999 and left tiled squares, forts and a cuisine of its own among the Chinese temples.
  Across the bridges, Cotai is a strip of enormous casino resorts, where gaming floors admit only over-21s. Weekends are packed and rooms cost double; summer is steamy, with typhoons.
highlights: [The lone front of St Paul's, A warm egg tart in Coloane, Incense coils at A-Ma Temple]
bestMonths: [3, 10, 11, 12]
nights: [1, 3]
climate:
  highC: [18, 19, 22, 25, 29, 31, 32, 32, 31, 28, 24, 20]
  lowC: [13, 14, 17, 21, 24, 26, 26, 26, 25, 23, 19, 14]
  rainDays: [4, 6, 8, 9, 12, 16, 15, 14, 10, 4, 4, 4]
transport: { mode: bus, kmh: 18, accessMinutes: 11, advice: "Buses charge a flat fare and give no change; Hong Kong dollars are accepted. Casino shuttles from the ports and borders are free." }
areas:
  - { name: Historic Centre, at: [22.1935, 113.5410], stay: true, about: "The crowded peninsula where the Portuguese settled." }
  - { name: Taipa and Cotai, at: [22.1510, 113.5600], stay: true, about: "An old village beside the resort strip." }
  - { name: Coloane, at: [22.1190, 113.5540], about: "The green southern end." }
hubs:
  - { name: Macau Airport, is: airport, code: MFM, at: [22.1575, 113.5765], by: taxi, minutes: 20, how: "Take a taxi or bus MT1 to the peninsula." }
  - { name: Outer Harbour Ferry Terminal, is: port, at: [22.1975, 113.5590], by: bus, minutes: 20, how: "Bus 3 meets the Hong Kong boats and passes Senado Square." }
dishes:
  - { name: an egg tart, for: snack, about: "Scorched custard in puff pastry." }
  - { name: minchi, for: meal, about: "Soy-seasoned mince with diced potato and a fried egg." }
  - { name: African chicken, for: meal, about: "Baked under a sauce of chilli, coconut and peanut." }
sights:
  - { name: Ruins of St Paul's, is: landmark, area: Historic Centre, at: [22.1975, 113.5409], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: moderate,
      why: "A church front with only sky behind", about: "Japanese and Chinese masons carved it for the Jesuits, and fire took the rest in 1835." }
  - { name: Senado Square, is: square, area: Historic Centre, at: [22.1935, 113.5398], fame: 5, minutes: 45, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Lisbon's wave paving in China", about: "Pastel arcades lead to the yellow church of St Dominic." }
  - { name: A-Ma Temple, is: temple, area: Historic Centre, at: [22.1862, 113.5313], fame: 4, minutes: 40, tags: [religion, history], setting: outdoor, price: 0, hours: "08:00-18:00", effort: moderate,
      why: "The sea goddess who gave Macau its name", about: "Shrines older than the colony climb among inscribed boulders." }
  - { name: The Venetian Macao, is: landmark, area: Taipa and Cotai, at: [22.1475, 113.5600], fame: 4, minutes: 80, tags: [shopping, nightlife], setting: indoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "Gondolas on the third floor", about: "Canals run beneath a painted sky, with a fake Big Ben across the road." }
  - { name: Taipa Village, aka: [Rua do Cunha], is: quarter, area: Taipa and Cotai, at: [22.1537, 113.5570], fame: 4, minutes: 80, tags: [food, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Snack lanes and mint-green villas", about: "A fishing settlement left inland by reclamation." }
  - { name: Monte Fort, aka: [Fortaleza do Monte], is: viewpoint, area: Historic Centre, at: [22.1971, 113.5423], fame: 4, minutes: 35, tags: [views, history], setting: outdoor, price: 0, hours: "07:00-19:00", best: sunset, kids: great,
      why: "Cannon aimed at the Grand Lisboa", about: "Its guns beat off a Dutch invasion in 1622." }
  - { name: Macao Museum, is: museum, area: Historic Centre, at: [22.1973, 113.5420], fame: 3, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Old shopfronts and fighting crickets", about: "Two cultures are set side by side inside the fortress hill." }
  - { name: Macau Tower, is: viewpoint, area: Historic Centre, at: [22.1797, 113.5367], fame: 4, minutes: 60, tags: [views, adventure], setting: indoor, price: 2, hours: "11:00-19:00", kids: great,
      why: "Watch bungee jumpers drop past", about: "Glass floor panels hang 223 metres above the Pearl River." }
  - { name: Mandarin's House, is: museum, area: Historic Centre, at: [22.1886, 113.5350], fame: 3, minutes: 45, tags: [architecture, history], setting: mixed, price: 0, hours: "Th-Tu 10:00-17:30",
      why: "Sixty rooms behind a moon gate", about: "The family compound of the reformer Zheng Guanying." }
  - { name: Guia Fortress, is: castle, area: Historic Centre, at: [22.1965, 113.5497], fame: 3, minutes: 55, tags: [history, views, nature], setting: outdoor, price: 0, hours: "09:00-17:30", effort: moderate,
      why: "The China coast's first modern lighthouse", about: "A frescoed chapel shares the peninsula's highest hill." }
  - { name: Coloane Village, is: quarter, area: Coloane, at: [22.1170, 113.5515], fame: 3, minutes: 60, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Stilt houses and a yellow chapel", about: "Salt fish still dries along the quiet waterfront." }
  - { name: Giant Panda Pavilion, is: zoo, area: Coloane, at: [22.1265, 113.5590], fame: 3, minutes: 60, tags: [animals], setting: mixed, price: 1, hours: "Tu-Su 10:00-13:00,14:00-17:00", kids: great,
      why: "Pandas with hardly a queue", about: "They live in Seac Pai Van Park alongside monkeys and red pandas." }
eateries:
  - { name: Lord Stow's Bakery, area: Coloane, at: [22.1183, 113.5513], cuisine: [bakery], price: 1, serves: [snack], hours: "07:00-20:00", kids: great, why: "Where Macau's egg tart began" }
  - { name: A Lorcha, area: Historic Centre, at: [22.1873, 113.5318], cuisine: [portuguese, macanese], price: 3, serves: [lunch, dinner], hours: "We-Mo 12:30-14:30,18:30-22:00", book: advised, why: "Clams and African chicken near A-Ma" }
  - { name: Wong Chi Kei, area: Historic Centre, at: [22.1940, 113.5400], cuisine: [cantonese], price: 1, serves: [breakfast, lunch, dinner], hours: "09:00-22:00", why: "Shrimp-roe noodles on the square" }
  - { name: O Santos, area: Taipa and Cotai, at: [22.1535, 113.5569], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "We-Mo 12:00-15:00,18:30-21:30", why: "Duck rice from a former navy cook" }
  - { name: Fernando's, area: Coloane, at: [22.1210, 113.5705], cuisine: [portuguese], price: 2, serves: [lunch, dinner], hours: "12:00-21:00", why: "Suckling pig behind Hac Sa beach" }
