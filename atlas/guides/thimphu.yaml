name: Thimphu
aka: [Thimpu]
depth: short
country: BT
region: asia
timeZone: Asia/Thimphu
at: [27.4716, 89.6386]
categories: [city, hidden-gems]
tagline: A capital with no traffic lights
expect: "Bhutan's capital is a valley town at 2,300 metres where even the office blocks have painted eaves. Most foreigners pay a daily development fee on top of a visa, and need a guide to enter dzongs and temples. Nights are freezing in winter and the street dogs bark through them."
highlights: [The golden Buddha above the valley, Archery at Changlimithang, Chillies and cheese at the market]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [14, 16, 19, 22, 24, 26, 27, 27, 25, 22, 19, 16]
  lowC: [-2, 1, 4, 8, 12, 15, 16, 16, 15, 9, 3, -1]
  rainDays: [1, 2, 3, 5, 7, 12, 17, 16, 11, 4, 1, 1]
transport: { mode: taxi, kmh: 22, accessMinutes: 7, advice: "Most visitors have a driver arranged with their guide. The centre is walkable, and taxis are cheap once a fare is agreed.", links: [[Centre, Kuenselphodrang, taxi, 20]] }
areas:
  - { name: Centre, at: [27.4750, 89.6370], stay: true, about: "Norzin Lam and the riverbank up to the dzong." }
  - { name: Motithang, at: [27.4780, 89.6200], about: "Pine slopes above the town." }
  - { name: Kuenselphodrang, at: [27.4435, 89.6455], about: "A forested spur over the southern approach." }
  - { name: Simtokha, at: [27.4380, 89.6695], about: "The road junction at the foot of the valley." }
  - { name: Dodena, at: [27.5900, 89.6300], about: "The end of the road north." }
hubs:
  - { name: Paro Airport, is: airport, code: PBH, at: [27.4032, 89.4246], by: taxi, minutes: 75, how: "Guides meet each flight for the drive along two river valleys." }
dishes:
  - { name: ema datshi, for: meal, diets: [vegetarian], about: "Whole chillies stewed with cheese, over red rice." }
  - { name: phaksha paa, for: meal, about: "Fat pork cooked with radish and dried chilli." }
  - { name: suja, for: drink, diets: [vegetarian], about: "Tea churned with butter and salt." }
sights:
  - { name: Buddha Dordenma, aka: [Buddha Dordenma statue], is: landmark, area: Kuenselphodrang, at: [27.4435, 89.6455], fame: 5, minutes: 60, tags: [religion, views], setting: mixed, price: 0, hours: "09:00-17:00", best: morning,
      why: "Over fifty metres of gilded bronze", about: "Thousands of small Buddhas line the hall inside its throne." }
  - { name: Tashichho Dzong, is: castle, area: Centre, at: [27.4896, 89.6350], fame: 5, minutes: 50, tags: [architecture, religion], setting: mixed, price: 2, hours: "Mo-Fr 17:30-18:30; Nov-Feb Mo-Fr 16:30-17:30; Sa,Su 09:00-17:00",
      why: "Throne room and monastery in one fort", about: "On weekdays visitors enter only after the officials go home.", tip: "Wear long sleeves and long trousers." }
  - { name: National Memorial Chorten, is: temple, area: Centre, at: [27.4666, 89.6378], fame: 4, minutes: 35, tags: [religion, local-life], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Where the elderly pass the day in prayer", about: "The white stupa of 1974 honours the third king." }
  - { name: Centenary Farmers' Market, aka: [Kaja Throm], is: market, area: Centre, at: [27.4755, 89.6425], fame: 4, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Th-Su 08:00-18:00", best: morning,
      why: "Fern tips, yak cheese and incense", about: "Growers trade by the river, next to a roofed footbridge." }
  - { name: Motithang Takin Preserve, is: zoo, area: Motithang, at: [27.4820, 89.6115], fame: 4, minutes: 50, tags: [animals, nature], setting: outdoor, price: 1, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Meet the odd national animal", about: "A walkway circles the wooded pens of a beast said to be part goat, part cow." }
  - { name: Simply Bhutan, is: museum, area: Centre, at: [27.4790, 89.6285], fame: 3, minutes: 60, tags: [local-life, history], setting: mixed, price: 2, hours: "Mo-Sa 09:00-16:30", kids: great,
      why: "Try the bow, the dress and the tea", about: "Young staff demonstrate village life in aid of a youth fund." }
  - { name: Royal Textile Academy, aka: [Bhutan Textile Museum], is: museum, area: Centre, at: [27.4775, 89.6355], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00",
      why: "Silks that take a year to weave", about: "Regional patterns and royal robes are shown on two floors." }
  - { name: Institute for Zorig Chusum, aka: [Painting School], is: gallery, area: Centre, at: [27.4835, 89.6315], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 1, hours: "Mar-Nov Mo-Fr 10:00-12:00,14:00-15:30; Jul off",
      why: "Look in on the thirteen crafts", about: "Students carve masks and paint scrolls with their classroom doors open." }
  - { name: Changlimithang archery ground, is: activity, area: Centre, at: [27.4690, 89.6420], fame: 3, minutes: 40, tags: [sport, local-life], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "Every hit earns a song and dance", about: "Teams shoot over some 140 metres, most often at weekends." }
  - { name: Simtokha Dzong, is: castle, area: Simtokha, at: [27.4380, 89.6695], fame: 3, minutes: 45, tags: [history, art], setting: mixed, price: 1, hours: "09:00-16:30",
      why: "The model for all the later dzongs", about: "Built in 1629, it keeps old murals and hundreds of slate carvings." }
  - { name: Cheri Monastery walk, is: hike, area: Dodena, at: [27.5930, 89.6300], fame: 3, minutes: 150, tags: [nature, religion], setting: outdoor, price: 0, hours: "08:00-16:30", effort: hard,
      why: "An hour's climb among wild goats", about: "The path crosses a covered bridge and zigzags up through oak forest." }
  - { name: Sangaygang viewpoint, aka: [BBS Tower], is: viewpoint, area: Motithang, at: [27.4875, 89.6200], fame: 2, minutes: 30, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "The town through prayer flags", about: "A road winds up to the broadcasting mast." }
  - { name: Mojo Park, is: nightlife, area: Centre, at: [27.4705, 89.6405], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 1, hours: "We,Fr,Sa 20:00-24:00", best: evening, kids: no,
      why: "Bhutanese rock bands, close up", about: "The small bar on Chang Lam warms up late." }
eateries:
  - { name: Folk Heritage Restaurant, area: Centre, at: [27.4828, 89.6320], cuisine: [bhutanese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-20:30", book: advised,
      why: "Farm dishes in wooden bowls" }
  - { name: Ambient Cafe, area: Centre, at: [27.4712, 89.6390], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Tu-Su 09:30-19:00",
      why: "Coffee upstairs on Norzin Lam" }
  - { name: Zombala, area: Centre, at: [27.4730, 89.6375], cuisine: [tibetan], price: 1, serves: [lunch, dinner], hours: "11:00-20:30",
      why: "Beef or cheese momos, fast" }
  - { name: Babesa Village Restaurant, area: Simtokha, at: [27.4370, 89.6560], cuisine: [bhutanese], price: 2, serves: [lunch, dinner], hours: "11:30-21:00", book: advised,
      why: "Set meals in a rammed-earth house" }
