name: Ulaanbaatar
aka: [Ulan Bator, UB]
depth: short
country: MN
region: asia
timeZone: Asia/Ulaanbaatar
at: [47.9175, 106.9150]
categories: [city, adventure]
tagline: Monasteries at the edge of the steppe
expect: >-
  Half of Mongolia lives here, in Soviet blocks, glass towers and hillsides of felt tents.
  Its museums and temples fill two days before the open country calls. Traffic barely moves, and winters are bitterly cold and thick with coal smoke; the Naadam holiday in mid-July closes many businesses.
highlights: [Morning chants at Gandan, A steel Chinggis Khaan on the plain, Granite valleys at Terelj]
bestMonths: [6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [-16, -10, 0, 10, 18, 23, 25, 23, 17, 8, -5, -14]
  lowC: [-26, -23, -14, -4, 3, 10, 13, 11, 4, -5, -16, -24]
  rainDays: [1, 1, 1, 2, 4, 8, 11, 9, 4, 2, 2, 1]
closingDays: Jan 1 off
transport: { mode: taxi, kmh: 14, accessMinutes: 10, advice: "Walking is often fastest in the centre. Order cars with the UBCab app, and hire a driver for the day for anything outside town.", links: [[Centre, Tsonjin Boldog, car, 90], [Centre, Terelj, car, 105], [Terelj, Tsonjin Boldog, car, 50], [Zaisan, Terelj, car, 110], [Zaisan, Tsonjin Boldog, car, 95]] }
areas:
  - { name: Centre, at: [47.9185, 106.9130], stay: true, about: "The blocks along Peace Avenue." }
  - { name: Zaisan, at: [47.8900, 106.9120], about: "New flats by the river, below a sacred mountain." }
  - { name: Tsonjin Boldog, at: [47.8080, 107.5298], about: "Open grassland 54 kilometres east." }
  - { name: Terelj, at: [47.9200, 107.4250], about: "A national park of granite tors and ger camps." }
hubs:
  - { name: Chinggis Khaan Airport, is: airport, code: UBN, at: [47.6510, 106.8210], by: taxi, minutes: 80, how: "It is 50 kilometres south, so book a transfer and allow for jams." }
  - { name: Ulaanbaatar station, is: station, at: [47.9085, 106.8840], by: taxi, minutes: 20, how: "Trans-Mongolian trains stop south-west of the centre." }
dishes:
  - { name: buuz, for: meal, about: "Steamed mutton dumplings; sip the juice first." }
  - { name: khuushuur, for: snack, about: "A flat fried meat pasty." }
  - { name: suutei tsai, for: drink, about: "Milky tea with salt." }
sights:
  - { name: Gandan Monastery, aka: [Gandantegchinlen Monastery], is: temple, area: Centre, at: [47.9220, 106.8950], fame: 5, minutes: 80, tags: [religion, history], setting: mixed, price: 1, hours: "09:00-16:30", best: morning,
      why: "A gilded figure 26 metres tall", about: "The country's chief monastery is one of few that outlasted the purges." }
  - { name: Chinggis Khaan National Museum, is: museum, area: Centre, at: [47.9228, 106.9147], fame: 5, minutes: 140, tags: [history, art], setting: indoor, price: 2, hours: "We-Su 09:00-17:00; Jun-Sep 15 09:00-17:00",
      why: "Two thousand years of steppe empires", about: "Gold, saddles and stone inscriptions fill a tower opened in 2022." }
  - { name: Sükhbaatar Square, is: square, area: Centre, at: [47.9188, 106.9176], fame: 4, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The great khan enthroned at parliament", about: "Wedding parties pose where the 1990 democracy protests were held." }
  - { name: Chinggis Khaan Equestrian Statue, aka: [Equestrian statue of Genghis Khan], is: landmark, area: Tsonjin Boldog, at: [47.8080, 107.5298], fame: 4, minutes: 75, tags: [views, history], setting: mixed, price: 1, hours: "10:00-17:00", kids: great,
      why: "Walk out along the horse's mane", about: "Forty metres of stainless steel, with a lift inside." }
  - { name: Bogd Khan Winter Palace, is: palace, area: Zaisan, at: [47.8975, 106.9067], fame: 4, minutes: 70, tags: [history, art], setting: mixed, price: 1, hours: "Th-Sa 10:00-17:00; Jun-Sep 15 09:30-18:00",
      why: "A ger covered in leopard skins", about: "Mongolia's last king left his robes, thrones and stuffed menagerie." }
  - { name: Choijin Lama Temple, is: temple, area: Centre, at: [47.9150, 106.9183], fame: 4, minutes: 55, tags: [religion, art], setting: mixed, price: 1, hours: "Tu-Sa 10:00-16:30; Jun-Sep 09:00-18:00",
      why: "Coral dance masks and painted hells", about: "The state oracle's five temples are now ringed by towers." }
  - { name: Zaisan Memorial, is: viewpoint, area: Zaisan, at: [47.8841, 106.9158], fame: 4, minutes: 50, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "A Soviet mosaic ring above the city", about: "Several hundred steps climb to a monument to wartime friendship." }
  - { name: Turtle Rock, aka: [Melkhii Khad], is: nature, area: Terelj, at: [47.9075, 107.4228], fame: 4, minutes: 120, tags: [nature, adventure], setting: outdoor, price: 0, hours: "24/7", kids: great, effort: moderate,
      why: "Horses for hire under granite crags", about: "A track continues up the valley to a meditation temple." }
  - { name: National Museum of Mongolia, is: museum, area: Centre, at: [47.9208, 106.9155], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 09:00-17:00; Jun-Sep 15 09:00-18:00",
      why: "The dress of twenty peoples", about: "It also covers herding life and the communist decades." }
  - { name: Zanabazar Museum of Fine Arts, is: gallery, area: Centre, at: [47.9202, 106.9095], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00", kids: dull,
      why: "Serene bronzes by a monk-king", about: "Silk appliqués hang near the crowded painting One Day in Mongolia." }
  - { name: Narantuul Market, is: market, area: Centre, at: [47.9095, 106.9480], fame: 3, minutes: 80, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "We-Mo 10:00-17:00", best: morning,
      why: "Boots, saddles and flat-pack gers", about: "Herders shop here, and so do pickpockets." }
  - { name: State Department Store, is: shop, area: Centre, at: [47.9170, 106.9062], fame: 2, minutes: 45, tags: [shopping], setting: indoor, price: 0, hours: "10:00-21:00",
      why: "Cashmere and felt at fixed prices", about: "The old socialist emporium keeps crafts on its top floor." }
eateries:
  - { name: Modern Nomads, area: Centre, at: [47.9228, 106.9215], cuisine: [mongolian], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Mutton cooked with hot stones" }
  - { name: Veranda, area: Centre, at: [47.9148, 106.9172], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Pasta overlooking temple roofs" }
  - { name: Luna Blanca, area: Centre, at: [47.9200, 106.9110], cuisine: [vegan], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "Mo-Sa 12:00-18:00", why: "Mongolian dumplings with no mutton" }
  - { name: Hazara, area: Centre, at: [47.9185, 106.9355], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:30,18:00-21:30", why: "Curries behind the Wrestling Palace" }
