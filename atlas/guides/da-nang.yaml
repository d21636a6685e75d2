name: Da Nang
aka: [Đà Nẵng, Danang]
depth: short
country: VN
region: asia
timeZone: Asia/Ho_Chi_Minh
at: [16.0600, 108.2420]
categories: [beach, city]
rhythm: beach
tagline: A long beach and a fire-breathing bridge
expect: >-
  Da Nang is a clean, modern city between a river and miles of sand, with a forested peninsula at one end and Hội An beyond the other.
  It is an easy base with cheap seafood rather than a place of old streets. Storms and floods come from September to December, when the sea is unsafe.
highlights: [Cave shrines in the Marble Mountains, A dawn swim with the locals, A bridge held up by stone hands]
bestMonths: [3, 4, 5, 6, 7, 8]
nights: [2, 4]
climate:
  highC: [25, 26, 29, 31, 33, 34, 34, 34, 32, 30, 28, 25]
  lowC: [19, 20, 22, 24, 25, 26, 26, 26, 24, 23, 22, 20]
  rainDays: [9, 4, 3, 4, 7, 6, 7, 9, 13, 19, 19, 17]
transport: { mode: taxi, kmh: 28, accessMinutes: 6, advice: "Grab and Xanh SM cars are cheap and plentiful. Ask the driver to wait at Sơn Trà or the Hải Vân Pass." }
areas:
  - { name: Mỹ Khê, at: [16.0560, 108.2450], stay: true, about: "Hotel towers along the sand." }
  - { name: Hải Châu, at: [16.0670, 108.2210], stay: true, about: "The working centre on the river's west bank." }
  - { name: Sơn Trà, at: [16.1003, 108.2778], about: "A jungle headland with rare monkeys." }
  - { name: Western Mountains, at: [16.1000, 108.0800], about: "The cloud-catching range behind the bay." }
hubs:
  - { name: Da Nang Airport, is: airport, code: DAD, at: [16.0540, 108.2025], by: taxi, minutes: 15, how: "It lies inside the city, a short ride from any hotel." }
  - { name: Da Nang station, is: station, at: [16.0716, 108.2093], by: taxi, minutes: 15, how: "Trains from Huế arrive west of the centre." }
dishes:
  - { name: mì Quảng, for: meal, about: "Wide noodles with a little broth, prawns, peanuts and a rice cracker." }
  - { name: bún chả cá, for: meal, about: "Fishcake noodle soup with pumpkin and pineapple." }
  - { name: bánh xèo, for: meal, about: "Small crisp pancakes rolled in rice paper with herbs." }
sights:
  - { name: Marble Mountains, aka: [Ngũ Hành Sơn], is: temple, area: Mỹ Khê, at: [16.0035, 108.2635], fame: 5, minutes: 120, tags: [religion, nature, views], setting: mixed, price: 1, hours: "07:00-17:00", best: morning, effort: moderate, kids: great,
      why: "Sunbeams falling into cave temples", about: "A lift and slippery steps lead through the largest of five limestone hills." }
  - { name: Bà Nà Hills and Golden Bridge, is: theme-park, area: Western Mountains, at: [16.0260, 108.0320], fame: 5, minutes: 300, tags: [views, adventure], setting: mixed, price: 3, hours: "08:00-18:00", kids: great,
      why: "A long cable car to the giant hands", about: "A mock French town at 1,400 metres, crowded and often in cloud." }
  - { name: Mỹ Khê Beach, is: beach, area: Mỹ Khê, at: [16.0600, 108.2475], fame: 5, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wide sand with lifeguards and palms", about: "Swim between the flags, as there are rip currents." }
  - { name: Dragon Bridge, aka: [Cầu Rồng], is: landmark, area: Hải Châu, at: [16.0612, 108.2285], fame: 4, minutes: 45, tags: [architecture, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "It spits fire at nine on weekend nights", about: "The head is at the east end, and water follows the flames." }
  - { name: Linh Ứng Pagoda, aka: [Lady Buddha], is: temple, area: Sơn Trà, at: [16.1003, 108.2778], fame: 4, minutes: 60, tags: [religion, views], setting: outdoor, price: 0, hours: "06:00-19:00", best: sunset,
      why: "A 67-metre goddess watching the boats", about: "Bonsai courtyards look back along the whole coast." }
  - { name: Museum of Cham Sculpture, is: museum, area: Hải Châu, at: [16.0603, 108.2233], fame: 4, minutes: 70, tags: [art, history], setting: indoor, price: 1, hours: "08:00-17:00",
      why: "Sandstone dancers of a Hindu kingdom", about: "The best carvings from Mỹ Sơn and other towers, gathered since 1915." }
  - { name: Hải Vân Pass, is: viewpoint, area: Western Mountains, at: [16.1875, 108.1312], fame: 4, minutes: 50, tags: [views, history], setting: outdoor, price: 1, hours: "07:30-17:00",
      why: "Hairpins to an imperial gate", about: "The old road divides the weather of north and south." }
  - { name: Hàn Market, is: market, area: Hải Châu, at: [16.0683, 108.2241], fame: 3, minutes: 40, tags: [shopping], setting: indoor, price: 0, hours: "07:00-18:30",
      why: "Dried mango below, tailors above", about: "A cramped hall popular with Korean visitors." }
  - { name: Cồn Market, is: market, area: Hải Châu, at: [16.0680, 108.2145], fame: 3, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "07:00-18:30", best: morning,
      why: "The townspeople's snack hall", about: "Rows of cooks serve rice cakes and sweet soups." }
  - { name: Da Nang Cathedral, is: church, area: Hải Châu, at: [16.0667, 108.2231], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-11:30,13:30-16:30",
      why: "Sugar pink, with a cockerel on top", about: "The French built it in 1923." }
  - { name: Non Nước Beach, is: beach, area: Mỹ Khê, at: [16.0050, 108.2700], fame: 2, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Emptier sand near the stone carvers", about: "A public stretch between the big resorts." }
eateries:
  - { name: Bánh Xèo Bà Dưỡng, area: Hải Châu, at: [16.0588, 108.2162], cuisine: [vietnamese], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Pancakes at the very end of an alley" }
  - { name: Mì Quảng 1A, area: Hải Châu, at: [16.0723, 108.2190], cuisine: [vietnamese, noodles], price: 1, serves: [breakfast, lunch], hours: "07:00-20:00", why: "The regional noodle, three ways" }
  - { name: Madame Lân, area: Hải Châu, at: [16.0814, 108.2233], cuisine: [vietnamese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "07:00-21:30", kids: great, why: "Street dishes in a lantern courtyard" }
  - { name: Bé Mặn, area: Mỹ Khê, at: [16.0810, 108.2470], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "10:00-23:00", why: "Point at the tubs and pay by the kilo" }
