name: Nagoya
depth: short
country: JP
region: asia
timeZone: Asia/Tokyo
at: [35.1700, 136.9070]
categories: [city]
tagline: Shoguns, looms and red miso
expect: >-
  Toyota's home city was rebuilt on wide, plain streets after the war, and most travellers only pass through on the bullet train.
  It suits families and anyone who likes machines, and has a strong, dark cuisine of its own. Nearly every museum closes on Monday, and summers are stifling.
highlights: [Gold screens in the castle palace, Working looms and car presses, Grilled eel eaten three ways]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [9, 11, 15, 20, 25, 28, 31, 33, 29, 23, 17, 12]
  lowC: [1, 1, 5, 10, 15, 19, 24, 25, 21, 15, 9, 3]
  rainDays: [5, 6, 9, 9, 10, 12, 12, 8, 11, 9, 6, 6]
transport: { mode: metro, kmh: 27, accessMinutes: 12, advice: "The subway takes IC cards, and the Me-guru bus links the main museums except on Mondays. The Aonami line runs to the port.", links: [[Sakae, Nagakute, metro, 55], [Sakae, Kinjo-futo, train, 50]] }
areas:
  - { name: Sakae, at: [35.1700, 136.9040], stay: true, about: "The shopping centre, between the castle and Osu." }
  - { name: Meieki, at: [35.1740, 136.8820], stay: true, about: "Towers around the main station." }
  - { name: Atsuta, at: [35.1260, 136.9080], about: "An old post town around its shrine." }
  - { name: Kinjo-futo, at: [35.0495, 136.8490], about: "A pier at the far end of the port." }
  - { name: Nagakute, at: [35.1750, 137.0880], about: "Wooded hills where Expo 2005 was held." }
hubs:
  - { name: Nagoya Station, is: station, at: [35.1709, 136.8815], by: metro, minutes: 14, how: "The Higashiyama line reaches Sakae in two stops." }
  - { name: Chubu Centrair Airport, is: airport, code: NGO, at: [34.8590, 136.8150], by: train, minutes: 55, how: "Meitetsu trains run to Kanayama and Nagoya stations." }
dishes:
  - { name: hitsumabushi, for: meal, about: "Chopped eel on rice, eaten plain, then garnished, then with broth." }
  - { name: miso katsu, for: meal, about: "A pork cutlet under sweet red miso sauce." }
  - { name: tebasaki, for: snack, about: "Twice-fried chicken wings with a great deal of pepper." }
sights:
  - { name: Nagoya Castle, is: castle, area: Sakae, at: [35.1845, 136.8998], fame: 5, minutes: 100, tags: [history, art, architecture], setting: mixed, price: 1, hours: "09:00-16:30; Dec 29-Jan 1 off",
      why: "A cypress palace painted with tigers", about: "The Honmaru Palace has been rebuilt exactly, while the keep stays closed." }
  - { name: Toyota Museum of Industry and Technology, aka: [Toyota Commemorative Museum], is: museum, area: Meieki, at: [35.1826, 136.8760], fame: 5, minutes: 150, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 28-Jan 4 off", kids: great,
      why: "From spinning wheel to welding robot", about: "Staff run the machines in the family's original textile mill." }
  - { name: Atsuta Shrine, aka: [Atsuta Jingu], is: temple, area: Atsuta, at: [35.1273, 136.9087], fame: 4, minutes: 60, tags: [religion, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Keeper of an imperial sword none may see", about: "Plain wooden halls in a grove of thousand-year-old camphors." }
  - { name: Ghibli Park, is: theme-park, area: Nagakute, at: [35.1750, 137.0880], fame: 4, minutes: 300, tags: [art, nature], setting: mixed, price: 3, hours: "We-Mo 10:00-17:00; Dec 1-Dec 8,Dec 29-Jan 1 off", kids: great, book: required,
      why: "Step into the houses from the films", about: "Detailed sets, rather than rides, are spread through a forest park.", tip: "Dated tickets go on sale about two months ahead and sell out." }
  - { name: SCMaglev and Railway Park, is: museum, area: Kinjo-futo, at: [35.0490, 136.8510], fame: 4, minutes: 120, tags: [science], setting: indoor, price: 1, hours: "We-Mo 10:00-17:30; Dec 28-Jan 1 off", kids: great,
      why: "Generations of bullet trains in a row", about: "Some forty real vehicles and a huge model layout." }
  - { name: Osu Kannon and arcades, aka: [Osu Kannon], is: quarter, area: Sakae, at: [35.1597, 136.8995], fame: 4, minutes: 90, tags: [shopping, food, religion], setting: mixed, price: 0, hours: "10:00-19:00",
      why: "Second-hand kimono and street snacks", about: "A red temple fronts a grid of covered shopping streets." }
  - { name: Tokugawa Art Museum, is: museum, area: Sakae, at: [35.1838, 136.9332], fame: 3, minutes: 90, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Dec 15-Jan 3 off", kids: dull,
      why: "Everything a great lord owned", about: "Swords, Noh robes and tea bowls, with the family's garden next door." }
  - { name: Nagoya City Science Museum, is: museum, area: Sakae, at: [35.1650, 136.8995], fame: 3, minutes: 135, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:30-17:00; Dec 29-Jan 3 off", kids: great,
      why: "An indoor tornado and a silver globe", about: "The sphere holds a 35-metre planetarium, narrated in Japanese.", tip: "It also closes on the third Friday of the month." }
  - { name: Mirai Tower, aka: [Nagoya TV Tower], is: viewpoint, area: Sakae, at: [35.1723, 136.9083], fame: 3, minutes: 40, tags: [views], setting: mixed, price: 2, hours: "10:00-21:00", best: sunset,
      why: "Japan's first television tower", about: "The steel lattice of 1954 stands over a long central park." }
  - { name: Oasis 21, is: landmark, area: Sakae, at: [35.1711, 136.9095], fame: 3, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "10:00-21:00", best: evening,
      why: "Walk round a pond on a glass roof", about: "The lit oval hovers above a bus station." }
  - { name: Noritake Garden, is: park, area: Meieki, at: [35.1795, 136.8815], fame: 2, minutes: 60, tags: [art, shopping], setting: mixed, price: 0, hours: "Tu-Su 10:00-17:00; Dec 26-Jan 3 off",
      why: "Porcelain painters in a brick works", about: "Old kiln chimneys stand on lawns beside a ticketed craft centre." }
  - { name: Shirotori Garden, is: garden, area: Atsuta, at: [35.1258, 136.9010], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:30; Dec 29-Jan 3 off",
      why: "A river's journey to the sea, in small", about: "Streams run from a mound to a pond with its own tide." }
eateries:
  - { name: Atsuta Horaiken Honten, area: Atsuta, at: [35.1203, 136.9068], cuisine: [japanese], price: 3, serves: [lunch, dinner], hours: "Fr-Tu 11:30-14:00,16:30-20:30; Dec 31-Jan 2 off", why: "The house of hitsumabushi since 1873" }
  - { name: Yabaton Honten, area: Sakae, at: [35.1617, 136.9062], cuisine: [tonkatsu], price: 2, serves: [lunch, dinner], hours: "11:00-21:00", kids: great, why: "Miso cutlets under a sumo pig" }
  - { name: Yamamotoya Sohonke, area: Sakae, at: [35.1655, 136.9035], cuisine: [udon], price: 2, serves: [lunch], hours: "Th-Mo 11:00-15:00; Dec 31-Jan 2 off", why: "Stiff noodles bubbling in red miso" }
  - { name: Sekai no Yamachan Honten, area: Sakae, at: [35.1672, 136.9125], cuisine: [izakaya], price: 1, serves: [dinner, drinks], hours: "17:00-23:00", why: "Peppery wings by the plateful" }
