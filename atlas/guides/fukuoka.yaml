name: Fukuoka
aka: [Hakata]
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [33.5905, 130.4020]
categories: [city]
tagline: Ramen stalls along the river
expect: >-
  Kyushu's largest city is compact and young, with an airport two subway stops from the station and food carts on its pavements at night.
  It has few great monuments, and people come mainly to eat and shop. The rains fall from mid-June to mid-July, and typhoons can follow.
highlights: [A stool at a night-time yatai, Plum trees at Dazaifu, The lake path in Ohori Park]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [10, 12, 15, 20, 24, 27, 31, 33, 29, 24, 18, 13]
  lowC: [4, 4, 7, 12, 16, 20, 25, 25, 22, 16, 11, 6]
  rainDays: [9, 9, 10, 10, 8, 11, 11, 10, 10, 6, 8, 8]
transport: { mode: metro, kmh: 27, accessMinutes: 11, advice: "Three subway lines take IC cards and contactless bank cards. Nishitetsu trains from Tenjin serve Dazaifu.", links: [[Tenjin, Dazaifu, train, 45], [Hakata, Dazaifu, bus, 50], [Hakata, Sasaguri, train, 40], [Tenjin, Sasaguri, train, 50]] }
areas:
  - { name: Hakata, at: [33.5930, 130.4130], stay: true, about: "The merchants' town of temples, by the main station." }
  - { name: Tenjin, at: [33.5880, 130.3920], stay: true, about: "Department stores, with the castle park to the west." }
  - { name: Momochi, at: [33.5935, 130.3560], about: "Reclaimed seafront around the baseball dome." }
  - { name: Dazaifu, at: [33.5200, 130.5350], about: "Kyushu's ancient seat of government." }
  - { name: Sasaguri, at: [33.6195, 130.5730], about: "A pilgrims' valley east of the city." }
hubs:
  - { name: Fukuoka Airport, is: airport, code: FUK, at: [33.5850, 130.4440], by: metro, minutes: 35, how: "A free shuttle links the international terminal with the subway." }
  - { name: Hakata Station, is: station, at: [33.5898, 130.4207], by: metro, minutes: 14, how: "Tenjin is three stops away on the Airport line." }
dishes:
  - { name: tonkotsu ramen, for: meal, about: "Thin, firm noodles in milky pork-bone broth; ask for kaedama to get more." }
  - { name: motsunabe, for: meal, about: "A hotpot of beef offal, cabbage and garlic chives." }
  - { name: mentaiko, for: snack, about: "Chilli-cured pollock roe, on rice or in a baguette." }
sights:
  - { name: Nakasu yatai, is: nightlife, area: Hakata, at: [33.5903, 130.4083], fame: 5, minutes: 70, tags: [food, nightlife], setting: outdoor, price: 0, hours: "18:30-24:00", best: evening,
      why: "Eight-seat kitchens by the water", about: "Carts are wheeled out at dusk unless it rains.", tip: "Choose one that posts its prices, and bring cash." }
  - { name: Dazaifu Tenmangu, is: temple, area: Dazaifu, at: [33.5214, 130.5349], fame: 5, minutes: 90, tags: [religion, history, nature], setting: outdoor, price: 0, hours: "06:30-18:30",
      why: "Where students pray before exams", about: "Six thousand plum trees surround the grave of an exiled scholar." }
  - { name: Ohori Park, is: park, area: Tenjin, at: [33.5862, 130.3765], fame: 4, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Island bridges and swan boats", about: "The castle's outer moat was remade after Hangzhou's West Lake." }
  - { name: Kushida Shrine, is: temple, area: Hakata, at: [33.5930, 130.4106], fame: 4, minutes: 35, tags: [religion, local-life], setting: outdoor, price: 0, hours: "06:00-21:00",
      why: "A festival float as tall as a house", about: "July's Yamakasa race starts from Hakata's guardian shrine." }
  - { name: Nanzoin, is: temple, area: Sasaguri, at: [33.6195, 130.5730], fame: 4, minutes: 75, tags: [religion, nature], setting: outdoor, price: 1, hours: "09:00-16:30", effort: moderate,
      why: "A reclining Buddha 41 metres long", about: "Forest paths pass hundreds of small statues; cover tattoos and shoulders." }
  - { name: Kyushu National Museum, is: museum, area: Dazaifu, at: [33.5183, 130.5383], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 24-Dec 31 off",
      why: "Japan as Asia's trading partner", about: "Escalators from the shrine climb to a wave of blue glass." }
  - { name: Fukuoka Tower, is: viewpoint, area: Momochi, at: [33.5933, 130.3515], fame: 4, minutes: 55, tags: [views], setting: indoor, price: 1, hours: "09:30-22:00", best: sunset,
      why: "Hakata Bay from a mirrored spike", about: "The deck is 123 metres above a man-made beach." }
  - { name: Tochoji, is: temple, area: Hakata, at: [33.5951, 130.4143], fame: 3, minutes: 30, tags: [religion], setting: mixed, price: 1, hours: "09:00-16:45",
      why: "Grope through the dark under a Buddha", about: "A passage of hell scenes runs beneath the ten-metre wooden figure." }
  - { name: Fukuoka Castle ruins, aka: [Fukuoka Castle, Maizuru Park], is: ruins, area: Tenjin, at: [33.5844, 130.3831], fame: 3, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Stone terraces and cherry trees", about: "The base of the keep gives a free view of the city." }
  - { name: Fukuoka Art Museum, is: gallery, area: Tenjin, at: [33.5838, 130.3795], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:30; Dec 28-Jan 4 off",
      why: "Dalí, temple guardians and a pumpkin", about: "Buddhist sculpture downstairs and modern work above, beside the lake." }
  - { name: Canal City, aka: [Canal City Hakata], is: shop, area: Hakata, at: [33.5897, 130.4110], fame: 3, minutes: 70, tags: [shopping], setting: indoor, price: 0, hours: "10:00-21:00", kids: great,
      why: "A mall with dancing fountains", about: "Curving coloured floors overlook an artificial waterway." }
  - { name: Yanagibashi Market, is: market, area: Hakata, at: [33.5828, 130.4083], fame: 2, minutes: 30, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 08:00-15:00; Jan 1-Jan 4 off", best: morning,
      why: "Where the chefs buy fish and roe", about: "One short covered alley of family stalls." }
eateries:
  - { name: Ichiran Main Shop, area: Hakata, at: [33.5932, 130.4046], cuisine: [ramen], price: 1, serves: [lunch, dinner], hours: "24/7", why: "Solo ramen booths at the chain's home" }
  - { name: Hakata Ramen Shin-Shin, area: Tenjin, at: [33.5927, 130.3968], cuisine: [ramen], price: 1, serves: [lunch, dinner], hours: "Th-Mo 11:00-24:00; Dec 31-Jan 2 off", why: "A lighter broth and very thin noodles" }
  - { name: Ganso Hakata Mentaiju, area: Tenjin, at: [33.5910, 130.4040], cuisine: [japanese], price: 2, serves: [breakfast, lunch, dinner], hours: "07:00-22:00", why: "Spicy roe on rice in a lacquer box" }
  - { name: Yoshizuka Unagiya, area: Hakata, at: [33.5925, 130.4085], cuisine: [japanese], price: 3, serves: [lunch, dinner], hours: "Th-Mo 11:00-20:30; Dec 31-Jan 2 off", why: "Grilled eel since 1873" }
