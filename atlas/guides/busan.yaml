name: Busan
aka: [Pusan]
depth: short
country: KR
region: asia
timeZone: Asia/Seoul
at: [35.1578, 129.0590]
categories: [city, beach]
tagline: Fish markets, hills and city beaches
expect: >-
  Korea's great port is strung along 30 kilometres of coast, with refugee villages on its hillsides and towers behind its beaches.
  The old harbour and Haeundae are an hour apart, so give each its own day. July is rainy, August crowded, and there are steps everywhere.
highlights: [Raw fish at Jagalchi, Painted houses in Gamcheon, The lit bridge from Gwangalli Beach]
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 4]
climate:
  highC: [8, 10, 14, 19, 22, 25, 28, 30, 26, 22, 17, 10]
  lowC: [0, 2, 5, 10, 15, 18, 22, 24, 20, 14, 8, 2]
  rainDays: [4, 4, 7, 8, 8, 9, 12, 10, 8, 4, 5, 3]
transport: { mode: metro, kmh: 27, accessMinutes: 15, advice: "A T-money card works on the metro, buses and in taxis. Use Naver or Kakao maps for directions." }
areas:
  - { name: Seomyeon, at: [35.1578, 129.0590], stay: true, about: "The central crossroads of the two main metro lines." }
  - { name: Nampo, at: [35.0970, 129.0270], stay: true, about: "Markets and steep lanes by the old port." }
  - { name: Haeundae, at: [35.1590, 129.1610], stay: true, about: "High-rise hotels on the best-known beach." }
  - { name: Gwangalli, at: [35.1430, 129.1060], about: "A bay of cafés near the universities." }
  - { name: Yeongdo, at: [35.0680, 129.0650], about: "A cliff-edged island joined by bridges." }
  - { name: Gijang, at: [35.1883, 129.2233], about: "The rocky coast to the north-east." }
  - { name: Geumjeong, at: [35.2840, 129.0685], about: "The fortress mountain at the top of line 1." }
hubs:
  - { name: Gimhae Airport, is: airport, code: PUS, at: [35.1730, 128.9470], by: metro, minutes: 45, how: "Take the light rail to Sasang and change to line 2." }
  - { name: Busan Station, is: station, at: [35.1150, 129.0420], by: metro, minutes: 20, how: "KTX trains from Seoul arrive beside line 1." }
dishes:
  - { name: dwaeji gukbap, for: meal, about: "Pork and rice soup that you season with chives and salted shrimp." }
  - { name: milmyeon, for: meal, about: "Chewy wheat noodles in iced broth." }
  - { name: ssiat hotteok, for: snack, diets: [vegetarian], about: "A fried sugar pancake slit and stuffed with seeds." }
sights:
  - { name: Gamcheon Culture Village, is: quarter, area: Nampo, at: [35.0975, 129.0106], fame: 5, minutes: 110, tags: [art, views], setting: outdoor, price: 0, hours: "09:00-17:00", effort: moderate, kids: great,
      why: "Terraces of painted refugee houses", about: "Artists added murals and sculptures to a hillside where people still live." }
  - { name: Jagalchi Market, is: market, area: Nampo, at: [35.0966, 129.0306], fame: 5, minutes: 60, tags: [food, local-life], setting: mixed, price: 0, hours: "We-Mo 07:00-21:00", best: morning,
      why: "Korea's biggest fish market", about: "Women in rubber aprons sell live seafood to be eaten on the floor above." }
  - { name: Haedong Yonggungsa, is: temple, area: Gijang, at: [35.1883, 129.2233], fame: 5, minutes: 75, tags: [religion, views], setting: outdoor, price: 0, daylight: true, hours: "06:00-18:30", best: morning, effort: moderate,
      why: "A temple on the sea rocks", about: "A flight of 108 steps leads down to halls within reach of the spray." }
  - { name: Haeundae Beach, is: beach, area: Haeundae, at: [35.1587, 129.1604], fame: 4, minutes: 100, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Broad sand under skyscrapers", about: "A boardwalk at its west end circles the camellia woods of Dongbaek." }
  - { name: Gwangalli Beach, is: viewpoint, area: Gwangalli, at: [35.1532, 129.1187], fame: 4, minutes: 70, tags: [views, nightlife, beach], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A suspension bridge lit across the bay", about: "Drones perform above the water on most Saturday nights." }
  - { name: Haeundae Sky Capsule, aka: [Blueline Park], is: ride, area: Haeundae, at: [35.1582, 129.1728], fame: 4, minutes: 80, tags: [views], setting: mixed, price: 2, hours: "09:30-18:00", kids: great, book: required,
      why: "Tiny cabins creeping along the cliff", about: "They follow an old railway from Mipo to the fishing cove of Cheongsapo." }
  - { name: Beomeosa, is: temple, area: Geumjeong, at: [35.2840, 129.0685], fame: 4, minutes: 90, tags: [religion, nature], setting: outdoor, price: 0, hours: "08:00-17:00", effort: moderate,
      why: "Chanting among bamboo and boulders", about: "A working mountain monastery founded in 678." }
  - { name: Gukje Market and BIFF Square, aka: [Gukje Market], is: market, area: Nampo, at: [35.1012, 129.0282], fame: 4, minutes: 70, tags: [food, shopping], setting: mixed, price: 0, hours: "Mo-Sa 10:00-20:00",
      why: "Street food on low plastic stools", about: "War refugees began these alleys by trading army surplus." }
  - { name: Taejongdae, is: nature, area: Yeongdo, at: [35.0597, 129.0800], fame: 3, minutes: 120, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-20:00", effort: moderate,
      why: "Pine cliffs and a lighthouse", about: "A four-kilometre loop road circles the island's southern tip." }
  - { name: UN Memorial Cemetery, is: landmark, area: Gwangalli, at: [35.1280, 129.0970], fame: 3, minutes: 50, tags: [history], setting: outdoor, price: 0, hours: "09:00-17:00", kids: dull,
      why: "The Korean War's foreign dead", about: "Some 2,300 graves, the largest group British, lie among clipped hedges." }
  - { name: Busan Museum, is: museum, area: Gwangalli, at: [35.1296, 129.0941], fame: 2, minutes: 70, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 09:00-18:00; Jan 1 off",
      why: "Centuries of trade and war with Japan", about: "Shell-mound finds, gilt Buddhas and a rebuilt colonial street." }
  - { name: Spa Land, is: spa, area: Haeundae, at: [35.1688, 129.1295], fame: 3, minutes: 170, tags: [wellness], setting: indoor, price: 2, hours: "09:00-22:00", kids: no,
      why: "Hot springs in a department store", about: "Nude single-sex baths lead to a dozen mixed saunas; it shuts one day a month." }
  - { name: Songdo Cable Car, aka: [Busan Air Cruise], is: ride, area: Nampo, at: [35.0765, 129.0235], fame: 3, minutes: 75, tags: [views], setting: mixed, price: 2, hours: "09:00-20:00", best: sunset, kids: great,
      why: "Glass floors above anchored ships", about: "Cabins cross the bay to a wooded headland." }
eateries:
  - { name: Songjeong 3-dae Gukbap, area: Seomyeon, at: [35.1557, 129.0585], cuisine: [korean], price: 1, serves: [breakfast, lunch, dinner], hours: "07:00-24:00", why: "Pork soup simmering since 1946" }
  - { name: Halmae Gaya Milmyeon, area: Nampo, at: [35.0990, 129.0315], cuisine: [korean, noodles], price: 1, serves: [lunch, dinner], hours: "10:30-20:30", why: "Cold noodles and big dumplings" }
  - { name: Haeundae Amso Galbi, area: Haeundae, at: [35.1633, 129.1663], cuisine: [korean, grill], price: 4, serves: [lunch, dinner], hours: "11:30-21:30", why: "Beef ribs over charcoal since 1964" }
  - { name: Geumsu Bokguk, area: Haeundae, at: [35.1624, 129.1645], cuisine: [korean, seafood], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", why: "Clear pufferfish soup in a hot pot" }
