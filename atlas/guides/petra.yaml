name: Petra
aka: [Wadi Musa, Wadi Mousa, Al-Batra]
depth: full
country: JO
region: middle-east
timeZone: Asia/Amman
at: [30.3245, 35.4700]
categories: [adventure]
rhythm: nature
tagline: A city cut into red sandstone
expect: >-
  Petra is a whole ruined city spread through mountains, entered on foot from the hotel town of Wadi Musa. A day inside means 15 km or more with little shade, so take two.
  The Jordan Pass, bought before you fly, covers the ticket and the visa. Winter rain can close the Siq, and small businesses shut when visitors are few.
  Conflict in the region can disrupt flights, so read your government's current advice.
highlights: [The Treasury at the end of the Siq, Eight hundred steps to the Monastery, Late sun on the Royal Tombs, A jeep through Wadi Rum]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 4]
climate:
  highC: [12, 14, 17, 22, 27, 30, 32, 32, 30, 26, 19, 14]
  lowC: [2, 3, 6, 9, 13, 16, 18, 18, 16, 13, 8, 4]
  rainDays: [5, 5, 4, 2, 1, 0, 0, 0, 0, 1, 2, 4]
transport:
  mode: taxi
  kmh: 12
  accessMinutes: 26
  advice: >-
    No taxis enter the site: every journey inside is on foot, apart from paid electric carts between the gate and the Treasury. Allow an hour to walk out from the far end to the taxis at the gate.
    In town agree the fare first. The horse ride said to be included ends in a demand for a tip, and the donkeys are often overworked.
  links: [[Petra gate, Wadi Musa, taxi, 10], [Petra gate, Siq and Treasury, walk, 35], [Petra gate, Ancient city, walk, 55], [Wadi Musa, Ancient city, walk, 75], [Wadi Musa, Siq and Treasury, walk, 50], [Petra gate, Beidha, taxi, 20], [Wadi Musa, Beidha, taxi, 22], [Ancient city, Beidha, taxi, 70], [Siq and Treasury, Beidha, taxi, 45], [Petra gate, King's Highway, taxi, 15], [Wadi Musa, King's Highway, taxi, 12], [Beidha, King's Highway, taxi, 28], [Ancient city, King's Highway, taxi, 65], [Siq and Treasury, King's Highway, taxi, 40]]
areas:
  - { name: Petra gate, aka: [Tourism Street], at: [30.3245, 35.4700], stay: true, about: "Hotels and restaurants a few steps from the visitor centre." }
  - { name: Wadi Musa, at: [30.3210, 35.4805], stay: true, about: "The town proper, cheaper and a steep walk uphill." }
  - { name: Siq and Treasury, at: [30.3220, 35.4570], about: "The two-kilometre approach through the rock." }
  - { name: Ancient city, at: [30.3285, 35.4450], about: "The open basin of temples and tombs from which the climbs begin." }
  - { name: Beidha, at: [30.3740, 35.4510], about: "Bedouin camps among pale domes of rock to the north." }
  - { name: King's Highway, at: [30.3150, 35.4850], about: "The ridge road above the town." }
hubs:
  - { name: Amman Airport, aka: [Queen Alia International Airport], is: airport, code: AMM, at: [31.7226, 35.9932], by: taxi, minutes: 175, how: "Book a driver or hire a car for the Desert Highway." }
  - { name: Aqaba Airport, aka: [King Hussein International Airport], is: airport, code: AQJ, at: [29.6116, 35.0181], by: taxi, minutes: 120, how: "Agree a fixed fare for the two-hour drive north." }
  - { name: JETT bus stop, is: coach, at: [30.3255, 35.4690], by: walk, minutes: 5, how: "The daily coach from Amman stops near the visitor centre." }
dishes:
  - { name: mansaf, for: meal, about: "Lamb cooked in dried yoghurt and served over rice and thin bread." }
  - { name: maqluba, for: meal, about: "Chicken, aubergine and rice, turned out upside down." }
  - { name: galayet bandora, for: meal, diets: [vegetarian, vegan], about: "Tomatoes fried down with garlic and chilli, scooped up with bread." }
  - { name: knafeh, for: snack, about: "Hot soft cheese under shredded pastry and syrup." }
  - { name: sage tea, for: drink, about: "Black and very sweet, offered at every stall on the trails." }
sights:
  - { name: The Siq, is: nature, area: Siq and Treasury, at: [30.3217, 35.4600], fame: 5, minutes: 40, tags: [nature, history], setting: outdoor, price: 4, hours: "06:30-18:00; Oct-Mar 06:30-16:30", best: morning, kids: great,
      why: "The way in, through a crack in the rock", about: "A gorge 1.2 km long with water channels and a worn camel caravan carved in its walls.", tip: "One ticket covers everything inside, and a second day adds very little to the price." }
  - { name: The Treasury, aka: [Al-Khazneh], is: ruins, area: Siq and Treasury, at: [30.3222, 35.4517], fame: 5, minutes: 40, tags: [history, architecture], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30", best: morning, kids: great,
      why: "The façade that everyone comes for", about: "A royal tomb nearly 40 metres tall, cut from the top down in the first century.", tip: "Decline offers to lead you up the cliff opposite, which is unofficial and unfenced." }
  - { name: The Monastery, aka: [Ad Deir], is: hike, area: Ancient city, at: [30.3310, 35.4400], fame: 5, minutes: 160, tags: [history, views, architecture], setting: outdoor, price: 0, hours: "07:00-17:30; Oct-Mar 07:00-16:00", best: afternoon, effort: hard,
      why: "Petra's largest front, 800 steps up", about: "A stairway from the far end of the city climbs to a façade 47 metres wide and views over Wadi Araba." }
  - { name: Royal Tombs, aka: [Urn Tomb], is: ruins, area: Ancient city, at: [30.3277, 35.4495], fame: 4, minutes: 60, tags: [history, architecture], setting: mixed, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30", best: afternoon, effort: moderate,
      why: "Four huge tombs with marbled ceilings", about: "The Urn, Silk, Corinthian and Palace tombs face west and redden late in the day." }
  - { name: Street of Façades, is: ruins, area: Ancient city, at: [30.3238, 35.4487], fame: 4, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "Merchants' tombs stacked in rows", about: "Dozens of crow-stepped fronts line the valley as it widens." }
  - { name: Nabataean Theatre, aka: [Petra Theater], is: ruins, area: Ancient city, at: [30.3248, 35.4470], fame: 4, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "An auditorium carved in one piece", about: "Its builders sliced through older tombs to seat several thousand people." }
  - { name: High Place of Sacrifice, is: hike, area: Ancient city, at: [30.3237, 35.4480], fame: 4, minutes: 170, tags: [views, history], setting: outdoor, price: 0, hours: "07:00-17:00; Oct-Mar 07:00-16:00", best: morning, effort: hard,
      why: "A summit altar and a quiet way down", about: "Climb past two obelisks, then descend Wadi Farasa by the Garden Temple and Soldier's Tomb." }
  - { name: Al-Khubtha Trail, is: hike, area: Ancient city, at: [30.3297, 35.4503], fame: 4, minutes: 130, tags: [views, adventure], setting: outdoor, price: 0, hours: "07:00-17:00; Oct-Mar 07:00-16:00", effort: hard, kids: dull,
      why: "The Treasury from high above", about: "The official route starts behind the Palace Tomb and ends at a tea tent on the cliff edge." }
  - { name: Colonnaded Street, is: ruins, area: Ancient city, at: [30.3293, 35.4437], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "The Roman-era shopping street", about: "Paving and column stumps lead to the gate of the sacred precinct." }
  - { name: Great Temple, is: ruins, area: Ancient city, at: [30.3288, 35.4423], fame: 4, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "Columns toppled like stacks of coins", about: "A vast terraced complex, perhaps a royal hall, with a small theatre inside it." }
  - { name: Qasr al-Bint, is: ruins, area: Ancient city, at: [30.3295, 35.4402], fame: 3, minutes: 20, tags: [history, religion], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "The temple the earthquakes left", about: "Juniper beams in the walls kept the city's chief shrine standing 23 metres high." }
  - { name: Byzantine Church, aka: [Petra Church], is: ruins, area: Ancient city, at: [30.3306, 35.4444], fame: 3, minutes: 25, tags: [art, history, religion], setting: mixed, price: 0, hours: "07:30-16:00",
      why: "Mosaic animals under a shady roof", about: "Both aisles keep their sixth-century floors, with birds, camels and the four seasons." }
  - { name: Temple of the Winged Lions, is: ruins, area: Ancient city, at: [30.3302, 35.4425], fame: 2, minutes: 15, tags: [history, religion], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "A goddess's shrine over the main street", about: "Low remains named after their capitals, with a good view of the Great Temple." }
  - { name: Tomb of Sextius Florentinus, is: ruins, area: Ancient city, at: [30.3310, 35.4505], fame: 2, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "A Roman governor's lonely tomb", about: "A Latin inscription dates this weathered front to about AD 130." }
  - { name: Obelisk Tomb and Djinn Blocks, aka: [Bab as-Siq], is: ruins, area: Siq and Treasury, at: [30.3212, 35.4635], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "06:30-18:00; Oct-Mar 06:30-16:30",
      why: "The first monuments on the way in", about: "Three stone cubes and a tomb topped by four pointed pillars stand beside the track." }
  - { name: Petra by Night, is: show, area: Petra gate, at: [30.3245, 35.4680], fame: 4, minutes: 120, tags: [music, history], setting: outdoor, price: 3, hours: "Mo,We,Th 20:15-22:30", best: evening, book: advised, effort: moderate,
      why: "A lantern-lit walk to the Treasury", about: "A separate ticket buys the Siq after dark and a short show of light and music.", tip: "It starts at 8.30. Ask at the visitor centre, as it may run on other nights too." }
  - { name: Petra Museum, is: museum, area: Petra gate, at: [30.3256, 35.4680], fame: 4, minutes: 65, tags: [history, art], setting: indoor, price: 0, hours: "08:30-18:30",
      why: "How a desert city got its water", about: "Statues, eggshell-thin pottery and clear films in cool modern galleries." }
  - { name: Little Petra, aka: [Siq al-Barid], is: ruins, area: Beidha, at: [30.3753, 35.4515], fame: 4, minutes: 70, tags: [history, art], setting: outdoor, price: 0, hours: "07:00-16:30", kids: great,
      why: "A pocket canyon with a painted vault", about: "The caravan suburb has dining halls, cisterns and a ceiling of vines and birds." }
  - { name: Beidha Neolithic village, is: ruins, area: Beidha, at: [30.3708, 35.4478], fame: 2, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "07:00-16:30", kids: dull,
      why: "Houses nine thousand years old", about: "Foundations and rebuilt huts of early farmers lie a sandy walk from Little Petra." }
  - { name: Cave Bar, is: nightlife, area: Petra gate, at: [30.3240, 35.4675], fame: 3, minutes: 60, tags: [nightlife, history], setting: mixed, price: 2, hours: "16:00-23:00", best: evening, kids: no,
      why: "A beer in a Nabataean tomb", about: "The Petra Guest House has put tables in the burial niches; tax and service are added." }
  - { name: Petra Kitchen cookery class, is: activity, area: Petra gate, at: [30.3243, 35.4715], fame: 3, minutes: 150, tags: [food, local-life], setting: indoor, price: 3, hours: "18:00-20:30", book: required, kids: great,
      why: "Cook a Jordanian supper, then eat it", about: "Local cooks take a group through soup, mezze and a main dish." }
  - { name: Moses' Spring, aka: [Ain Musa], is: landmark, area: Wadi Musa, at: [30.3250, 35.4970], fame: 2, minutes: 15, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Where Moses struck the rock, they say", about: "Three white domes cover a spring that once supplied the ancient city." }
  - { name: Taybeh road viewpoint, is: viewpoint, area: King's Highway, at: [30.3030, 35.4640], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Sunset behind Aaron's mountain", about: "Lay-bys south of town look across the whole knot of hills that hides Petra." }
  - { name: Wadi Musa town centre, is: quarter, area: Wadi Musa, at: [30.3210, 35.4805], fame: 2, minutes: 40, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Bakeries, barbers and sweet shops", about: "The streets around Shaheed roundabout are the place to buy tomorrow's picnic." }
eateries:
  - { name: The Basin Restaurant, area: Ancient city, at: [30.3308, 35.4398], cuisine: [jordanian, buffet], price: 3, serves: [lunch], diets: [vegetarian, halal], hours: "11:30-15:30", why: "A shaded buffet before the big climb" }
  - { name: Nabataean Tent Restaurant, area: Ancient city, at: [30.3301, 35.4401], cuisine: [jordanian, buffet], price: 2, serves: [lunch], diets: [vegetarian, halal], hours: "11:00-15:00", why: "The simpler lunch inside the ruins" }
  - { name: My Mom's Recipe, area: Petra gate, at: [30.3240, 35.4722], cuisine: [jordanian], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "11:00-22:30", why: "Mansaf in a rug-hung upstairs room" }
  - { name: Al Qantarah, area: Petra gate, at: [30.3225, 35.4725], cuisine: [jordanian, buffet], price: 2, serves: [lunch], diets: [vegetarian, halal], hours: "11:30-16:30", why: "Fresh falafel and a long salad table" }
  - { name: Red Cave Restaurant, area: Petra gate, at: [30.3246, 35.4706], cuisine: [jordanian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-22:00", why: "Bedouin stews close to the gate" }
  - { name: Oriental Restaurant, area: Petra gate, at: [30.3247, 35.4702], cuisine: [jordanian, pizza], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-21:30", kids: great, why: "Mixed grills, and pizza for children" }
  - { name: Sandstone Restaurant, area: Petra gate, at: [30.3245, 35.4709], cuisine: [jordanian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "10:00-21:30", why: "Mezze on a pavement terrace" }
  - { name: Al Saraya, area: Petra gate, at: [30.3253, 35.4695], cuisine: [international, buffet], price: 4, serves: [breakfast, dinner], diets: [vegetarian, halal], hours: "06:30-10:00,19:00-22:00", why: "The Mövenpick's big evening spread" }
  - { name: Al Ghadeer Roof Garden, area: Petra gate, at: [30.3254, 35.4697], cuisine: [grill], price: 3, serves: [dinner, drinks], hours: "May-Sep 18:00-22:30", why: "A summer rooftop that serves wine" }
  - { name: Al-Wadi Restaurant, area: Wadi Musa, at: [30.3211, 35.4803], cuisine: [jordanian], price: 1, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "10:00-22:30", why: "Sizzling galayet on the roundabout" }
  - { name: Al-Arabi Restaurant, area: Wadi Musa, at: [30.3208, 35.4807], cuisine: [middle-eastern], price: 1, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "09:00-23:00", why: "Quick shawarma and hummus" }
  - { name: Reem Beladi, area: Wadi Musa, at: [30.3218, 35.4780], cuisine: [jordanian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-22:00", why: "Maqluba in family-sized helpings" }
  - { name: Zawaya, area: Wadi Musa, at: [30.3206, 35.4810], cuisine: [jordanian], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "11:00-22:30", why: "Lentil soup and mint lemonade" }
  - { name: Beit Al-Barakah, area: Wadi Musa, at: [30.3213, 35.4798], cuisine: [jordanian], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "11:00-22:30", why: "Kofta baked in tahini" }
  - { name: Sanabel Bakery, area: Wadi Musa, at: [30.3203, 35.4803], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "06:00-22:00", why: "Hot bread and date biscuits for the trail" }
  - { name: Petra Guest House restaurant, area: Petra gate, at: [30.3242, 35.4677], cuisine: [international], price: 3, serves: [dinner], diets: [halal], hours: "18:30-22:00", why: "The nearest dinner to the exit" }
dayTrips:
  - { name: Wadi Rum, at: [29.6000, 35.4300], by: taxi, minutes: 105, around: car, how: "Book a driver to Rum village, and a Bedouin guide to meet you there.", about: "Red sand valleys between sheer sandstone mountains.",
      sights: [
        { name: Wadi Rum jeep tour, is: activity, at: [29.5765, 35.4200], fame: 5, minutes: 240, tags: [nature, adventure, views], setting: outdoor, price: 3, hours: "08:00-18:30", daylight: true, book: advised, kids: great, why: "Dunes and rock arches by pick-up", about: "The usual circuit takes in Khazali canyon's inscriptions and the Um Fruth bridge, with lunch if you ask." },
        { name: Seven Pillars of Wisdom, is: viewpoint, at: [29.6395, 35.4340], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "The fluted peak at the entrance", about: "It faces the visitor centre and was renamed after T. E. Lawrence's book." } ] }
  - { name: Shobak and Dana, at: [30.6000, 35.5900], by: taxi, minutes: 45, around: taxi, how: "Hire a taxi for the day and go north on the King's Highway.", about: "A Crusader castle and a stone village above a great canyon.",
      sights: [
        { name: Shobak Castle, aka: [Montreal Castle], is: castle, at: [30.5313, 35.5608], fame: 3, minutes: 70, tags: [history, views], setting: outdoor, price: 1, hours: "08:00-16:00", effort: moderate, why: "Baldwin I's fortress of 1115", about: "Ruined churches and Mamluk towers crown a bare conical hill." },
        { name: Dana village, aka: [Dana Biosphere Reserve], is: hike, at: [30.6755, 35.6095], fame: 3, minutes: 130, tags: [nature, views], setting: outdoor, price: 1, hours: "08:00-17:00", effort: moderate, why: "Orchards on the rim of a gorge", about: "Paths from the Ottoman-era houses look down Jordan's largest nature reserve." } ] }
  - { name: Aqaba, at: [29.5267, 35.0030], by: taxi, minutes: 120, around: taxi, how: "Go by taxi or hire car, with your passport for the customs post.", about: "Jordan's Red Sea port, warm even in January.",
      sights: [
        { name: Japanese Garden reef, is: beach, at: [29.4275, 34.9730], fame: 3, minutes: 160, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "Coral a short swim from the beach", about: "Dive centres across the road from South Beach rent masks and reef shoes." },
        { name: Aqaba Fort, is: castle, at: [29.5213, 35.0018], fame: 2, minutes: 35, tags: [history], setting: outdoor, price: 1, hours: "08:00-16:00", why: "Taken by the Arab Revolt in 1917", about: "A small Mamluk stronghold that lodged pilgrims on the way to Mecca." } ],
      eateries: [ { name: Ali Baba, at: [29.5290, 35.0030], cuisine: [seafood, jordanian], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", why: "Sayadieh fish with spiced rice" } ] }
