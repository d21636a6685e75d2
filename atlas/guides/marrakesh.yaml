name: Marrakesh
aka: [Marrakech, Marraquexe, Marrakesch]
depth: full
country: MA
region: africa
timeZone: Africa/Casablanca
at: [31.6270, -7.9885]
categories: [city]
tagline: Red walls, souks and hidden courtyards
expect: >-
  The medina is a thousand-year-old maze of workshops and blank walls, behind which are tiled palaces and courtyard guesthouses.
  Expect mopeds in the alleys, hard bargaining and strangers who say that your way is closed; it seldom is.
  Mosques are shut to non-Muslims, sights close early in Ramadan, and some still show repairs from the 2023 earthquake.
  Summer days pass 40°C. Carry cash and drink bottled water.
highlights:
  - Smoke and drums on Jemaa el-Fna after dark
  - Carved cedar in the Ben Youssef Madrasa
  - Cobalt walls and cacti in the Majorelle Garden
  - A scrub with black soap in a hammam
  - A walk among walnut groves in the High Atlas
bestMonths: [3, 4, 5, 10, 11]
nights: [3, 5]
climate:
  highC: [19, 21, 24, 26, 29, 33, 38, 37, 32, 28, 23, 20]
  lowC: [6, 8, 10, 12, 15, 18, 21, 21, 19, 16, 11, 7]
  rainDays: [4, 4, 4, 4, 2, 1, 0, 1, 2, 3, 4, 4]
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 13
  advice: >-
    Cars cannot enter most of the medina, so walk with an offline map and keep to the right for mopeds.
    Beige petits taxis take three passengers from the gates; ask for the meter or agree a fare first.
    Have your riad meet you on arrival.
areas:
  - { name: Central Medina, aka: [Mouassine, Souks], at: [31.6275, -7.9885], stay: true,
      about: "The great square and the covered markets north of it." }
  - { name: Northern Medina, aka: [Ben Youssef, Bab Doukkala], at: [31.6320, -7.9875], stay: true,
      about: "Artisans' lanes and quieter riads round the old college." }
  - { name: Kasbah and Mellah, at: [31.6195, -7.9855], stay: true,
      about: "The sultans' citadel and the former Jewish quarter beside it." }
  - { name: Guéliz, aka: [Ville Nouvelle], at: [31.6365, -8.0080], stay: true,
      about: "The French-built new town, with pavements, fixed prices and licensed restaurants." }
  - { name: Hivernage, at: [31.6200, -8.0080],
      about: "Large hotels and gardens just outside the western walls." }
  - { name: Palmeraie, at: [31.6700, -7.9650],
      about: "A dry palm grove scattered with villas, north of town." }
  - { name: Route d'Amizmiz, at: [31.5880, -8.0180],
      about: "Resorts and golf courses on the road south." }
hubs:
  - { name: Marrakesh Menara Airport, is: airport, code: RAK, at: [31.6020, -8.0265], by: taxi, minutes: 30,
      how: "Pay at the taxi desk outside arrivals or book a transfer. Queues for passport control can take an hour in either direction." }
  - { name: Marrakesh station, aka: [Gare de Marrakech], is: station, at: [31.6303, -8.0175], by: taxi, minutes: 20,
      how: "Trains and Supratours coaches end in Guéliz; taxis flagged on the avenue ask less than those at the door." }
dishes:
  - { name: tanjia, for: meal, about: "Meat, cumin and preserved lemon left for hours in an urn in the embers of a hammam." }
  - { name: tagine, for: meal, about: "A stew named after its conical pot, often chicken with olives or lamb with prunes." }
  - { name: couscous, for: meal, about: "Steamed semolina under seven vegetables, traditionally Friday's lunch." }
  - { name: pastilla, for: meal, about: "A crisp pie of pigeon or chicken and almonds, dusted with sugar." }
  - { name: msemen, for: snack, diets: [vegetarian], about: "A layered square pancake from the griddle, eaten with honey." }
  - { name: mint tea, for: drink, diets: [vegetarian, vegan], about: "Green tea with a fistful of mint, poured from a height and very sweet." }
sights:
  - { name: Jemaa el-Fna, aka: [Jemaa el-Fnaa, Djemaa el-Fna], is: square, area: Central Medina, at: [31.6258, -7.9891], fame: 5, minutes: 80, tags: [local-life, food, music], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A nightly fair of grills and drummers", about: "At dusk the square fills with food stalls and rings of listeners round musicians.", tip: "Anyone you photograph will want paying. Avoid the monkey handlers and black henna." }
  - { name: The souks, aka: [Souk Semmarine], is: market, area: Central Medina, at: [31.6278, -7.9878], fame: 5, minutes: 110, tags: [shopping, local-life], setting: mixed, price: 0, hours: "10:00-20:00", best: morning,
      why: "Slippers, lamps and rugs by the alley", about: "Slatted lanes divide by trade, with dyers and blacksmiths still working at the northern end.", tip: "Many stalls pause for Friday prayers and close for the two Eids." }
  - { name: Majorelle Garden, aka: [Jardin Majorelle], is: garden, area: Guéliz, at: [31.6415, -8.0030], fame: 5, minutes: 80, tags: [nature, art], setting: outdoor, price: 2, hours: "08:30-18:00", best: morning, book: required,
      why: "Bamboo and cacti against cobalt blue", about: "A painter's garden rescued by Yves Saint Laurent, with Amazigh jewellery shown in the studio.", tip: "Timed tickets are sold only online." }
  - { name: Bahia Palace, aka: [Palais de la Bahia], is: palace, area: Kasbah and Mellah, at: [31.6212, -7.9835], fame: 5, minutes: 75, tags: [architecture, history], setting: mixed, price: 1, hours: "09:00-17:00", best: morning,
      why: "A vizier's painted ceilings", about: "Ba Ahmed kept adding courts for his wives and concubines until his death in 1900." }
  - { name: Ben Youssef Madrasa, aka: [Medersa Ben Youssef], is: landmark, area: Northern Medina, at: [31.6320, -7.9862], fame: 5, minutes: 55, tags: [architecture, history, religion], setting: mixed, price: 1, hours: "09:00-18:00",
      why: "Tile, stucco and cedar round a pool", about: "A Koranic college of the 1560s whose students slept in some 130 cells." }
  - { name: Koutoubia Mosque, aka: [Kutubiyya Mosque], is: landmark, area: Central Medina, at: [31.6240, -7.9932], fame: 4, minutes: 30, tags: [architecture, religion], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The minaret that guides you home", about: "The 12th-century model for Seville's Giralda is seen from its rose gardens, as only Muslims may enter." }
  - { name: Saadian Tombs, aka: [Tombeaux Saadiens], is: landmark, area: Kasbah and Mellah, at: [31.6173, -7.9887], fame: 4, minutes: 50, tags: [history, architecture], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "A dynasty's walled-up mausoleum", about: "Twelve marble columns stand over Ahmad al-Mansur, viewed from a doorway after a queue in the sun." }
  - { name: El Badi Palace, aka: [Palais El Badi], is: ruins, area: Kasbah and Mellah, at: [31.6188, -7.9858], fame: 4, minutes: 65, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Storks on the walls of a stripped palace", about: "Sunken orange groves and a 90-metre pool show the scale of what a later sultan carted off to Meknes." }
  - { name: Le Jardin Secret, aka: [The Secret Garden], is: garden, area: Central Medina, at: [31.6307, -7.9897], fame: 4, minutes: 50, tags: [nature, architecture], setting: outdoor, price: 1, hours: "09:30-18:00",
      why: "Running water in the thick of the souks", about: "A restored mansion has one court of exotic plants and one laid out in the Islamic four-part plan." }
  - { name: Dar el Bacha, aka: [Museum of Confluences], is: palace, area: Northern Medina, at: [31.6314, -7.9925], fame: 4, minutes: 55, tags: [architecture, history], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "The pasha's house of perfect tilework", about: "Thami El Glaoui entertained Churchill round this court of orange trees." }
  - { name: Yves Saint Laurent Museum, aka: [Musée Yves Saint Laurent Marrakech], is: museum, area: Guéliz, at: [31.6427, -8.0033], fame: 4, minutes: 55, tags: [art, architecture], setting: indoor, price: 2, hours: "Th-Tu 10:00-18:00", book: advised, kids: dull,
      why: "Couture in a lacework of brick", about: "A black hall shows a changing selection of the designer's dresses." }
  - { name: House of Photography, aka: [Maison de la Photographie], is: gallery, area: Northern Medina, at: [31.6320, -7.9843], fame: 3, minutes: 55, tags: [art, history], setting: indoor, price: 1, hours: "09:30-19:00",
      why: "Morocco in prints from 1870 to 1960", about: "Three floors of portraits and glass plates lead up to a high roof café." }
  - { name: Marrakesh Museum, aka: [Musée de Marrakech, Dar Mnebhi], is: museum, area: Northern Medina, at: [31.6312, -7.9868], fame: 3, minutes: 40, tags: [architecture, art], setting: indoor, price: 1, hours: "09:30-18:00",
      why: "A covered court with a giant lantern", about: "A war minister's palace and its bathhouse outshine the pottery on display." }
  - { name: Almoravid Koubba, aka: [Almoravid Qubba], is: landmark, area: Northern Medina, at: [31.6314, -7.9873], fame: 2, minutes: 20, tags: [history, architecture], setting: outdoor, price: 1, hours: "09:30-17:00",
      why: "The one building left by the founders", about: "A small 12th-century washing pavilion with a carved dome stands well below today's street." }
  - { name: Rahba Kedima, aka: [Place des Épices, Spice Square], is: square, area: Central Medina, at: [31.6288, -7.9872], fame: 3, minutes: 25, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "09:00-20:00",
      why: "Baskets, hats and apothecaries", about: "An open patch in the souks, with the carpet market through an arch on its north side." }
  - { name: Les Bains de Marrakech, is: spa, area: Kasbah and Mellah, at: [31.6168, -7.9903], fame: 3, minutes: 110, tags: [wellness], setting: indoor, price: 3, hours: "10:00-19:00", best: afternoon, book: required, kids: no,
      why: "A gentle first hammam", about: "Steam, black soap and a scrubbing glove are applied in private rooms that couples can share." }
  - { name: Hammam Mouassine, is: spa, area: Central Medina, at: [31.6293, -7.9897], fame: 2, minutes: 70, tags: [wellness, local-life], setting: indoor, price: 2, hours: "09:00-19:00", kids: no,
      why: "A public bathhouse from the 1560s", about: "Men and women use separate doors and are scrubbed on the hot floor, with few frills." }
  - { name: The Mellah, aka: [Mellah of Marrakesh, Place des Ferblantiers], is: quarter, area: Kasbah and Mellah, at: [31.6203, -7.9842], fame: 3, minutes: 40, tags: [history, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Tinsmiths and cones of spice", about: "The Jewish quarter founded in 1558 has balconied houses and a covered spice market." }
  - { name: Lazama Synagogue, aka: [Slat al-Azama Synagogue], is: synagogue, area: Kasbah and Mellah, at: [31.6203, -7.9820], fame: 2, minutes: 30, tags: [religion, history], setting: mixed, price: 1, hours: "Su-Th 09:30-17:00; Fr 09:30-14:00",
      why: "A blue and white court of exiles", about: "Jews expelled from Spain founded it, and its side rooms document the Atlas communities." }
  - { name: Miaara Jewish Cemetery, is: landmark, area: Kasbah and Mellah, at: [31.6205, -7.9795], fame: 2, minutes: 25, tags: [history, religion], setting: outdoor, price: 1, hours: "Su-Th 09:00-16:00; Fr 09:00-13:00", kids: dull,
      why: "Thousands of whitewashed graves", about: "The largest Jewish burial ground in Morocco has shrines to revered rabbis along its edges." }
  - { name: Bab Agnaou, is: landmark, area: Kasbah and Mellah, at: [31.6175, -7.9907], fame: 3, minutes: 15, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "The finest of the city gates", about: "Rings of carved blue-grey stone mark the Almohad entrance to the Kasbah." }
  - { name: Menara Gardens, aka: [Jardins de la Ménara], is: park, area: Hivernage, at: [31.6135, -8.0200], fame: 3, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "A pavilion, a reservoir and the Atlas", about: "A plain olive grove surrounds a 12th-century basin, best on clear winter days when the snow shows." }
  - { name: Cyber Park, aka: [Arsat Moulay Abdeslam], is: park, area: Hivernage, at: [31.6265, -7.9990], fame: 2, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "08:00-18:00", kids: great,
      why: "Free shade with no mopeds", about: "An 18th-century prince's orchard on the walk from the medina to the new town." }
  - { name: Mouassine Music Museum, aka: [Musée de Mouassine, Mouassine Museum], is: museum, area: Central Medina, at: [31.6297, -7.9888], fame: 2, minutes: 40, tags: [music, architecture], setting: indoor, price: 1, hours: "10:00-18:00",
      why: "Lutes in a Saadian guest apartment", about: "Pink plasterwork found under layers of white frames displays on Gnawa, Amazigh and Andalusi music." }
  - { name: Moroccan Culinary Arts Museum, is: museum, area: Kasbah and Mellah, at: [31.6215, -7.9843], fame: 2, minutes: 50, tags: [food, architecture], setting: indoor, price: 1, hours: "09:30-18:00",
      why: "What goes into each dish", about: "Rooms round a marble court explain spices, breads and the tea ceremony." }
  - { name: La Maison Arabe cookery class, is: activity, area: Northern Medina, at: [31.6315, -7.9955], fame: 3, minutes: 210, tags: [food], setting: indoor, price: 3, hours: "10:00-13:30,15:00-18:30", book: required,
      why: "Cook a tagine, then eat it", about: "A traditional household cook teaches small groups through a translator, morning or afternoon." }
  - { name: Café de France terrace, is: viewpoint, area: Central Medina, at: [31.6261, -7.9877], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 1, hours: "08:00-22:30", best: sunset,
      why: "Watch the square light up", about: "The price of a mint tea buys a rooftop seat facing the Koutoubia." }
  - { name: Calèche ride round the walls, is: ride, area: Central Medina, at: [31.6247, -7.9908], fame: 2, minutes: 60, tags: [history, views], setting: outdoor, price: 2, hours: "09:00-19:00", kids: great, daylight: true,
      why: "The ramparts at a trot", about: "Green carriages wait by Place de Foucauld to follow part of the 19 kilometres of rammed-earth wall.", tip: "Agree the price for the whole carriage, and spare the horses the midday heat." }
  - { name: Palmeraie camel ride, aka: [Palmeraie], is: ride, area: Palmeraie, at: [31.6700, -7.9650], fame: 3, minutes: 75, tags: [animals, nature], setting: outdoor, price: 2, hours: "09:00-18:00", kids: great, daylight: true,
      why: "An hour on a dromedary", about: "Handlers along the circuit road lead short rides through dusty date palms." }
  - { name: Tanneries, aka: [Bab Debbagh], is: quarter, area: Northern Medina, at: [31.6338, -7.9795], fame: 2, minutes: 35, tags: [local-life], setting: outdoor, price: 1, hours: "Sa-Th 09:00-16:00", kids: dull,
      why: "Hides cured as they always were", about: "Men tread skins in pits of lime and pigeon dung, and the smell is strong.", tip: "Touts here are aggressive, so come with a licensed guide or not at all." }
  - { name: Orientalist Museum, aka: [The Orientalist Museum of Marrakech], is: gallery, area: Northern Medina, at: [31.6327, -7.9852], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 1, hours: "09:30-18:00", kids: dull,
      why: "Morocco as European painters saw it", about: "A private collection in a small riad includes work by Majorelle." }
  - { name: Monde des Arts de la Parure, aka: [MAP Marrakech], is: museum, area: Kasbah and Mellah, at: [31.6145, -7.9880], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Jewellery from fifty countries", about: "Headdresses and ceremonial robes line three brick galleries under an octagonal skylight." }
  - { name: Ensemble Artisanal, is: shop, area: Hivernage, at: [31.6275, -7.9972], fame: 2, minutes: 40, tags: [shopping, art], setting: mixed, price: 0, hours: "Mo-Sa 09:30-19:00; Su 09:30-13:00",
      why: "Crafts at marked prices", about: "State-backed workshops give a useful idea of cost before you bargain elsewhere." }
  - { name: Comptoir des Mines, is: gallery, area: Guéliz, at: [31.6345, -8.0135], fame: 2, minutes: 40, tags: [art, architecture], setting: indoor, price: 0, hours: "Tu-Sa 10:00-13:00,15:00-19:00", kids: dull,
      why: "Moroccan art now, in 1932 offices", about: "A mining company's art deco building has become the new town's leading gallery." }
  - { name: Comptoir Darna, is: show, area: Hivernage, at: [31.6238, -8.0040], fame: 2, minutes: 100, tags: [nightlife, music], setting: indoor, price: 3, hours: "20:00-01:00", best: evening, book: advised, kids: no,
      why: "Dancers with trays of candles", about: "A loud supper club where the floor show comes down the staircase late in the evening." }
  - { name: Oasiria, is: theme-park, area: Route d'Amizmiz, at: [31.5850, -8.0190], fame: 2, minutes: 240, tags: [adventure], setting: outdoor, price: 3, hours: "Apr-Oct 10:00-18:00", kids: great,
      why: "Slides and waves when it is too hot", about: "A water park set among lawns and olive trees a short drive from the walls." }
eateries:
  - { name: Nomad, area: Central Medina, at: [31.6286, -7.9868], cuisine: [moroccan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, halal], hours: "12:00-22:30", book: advised,
      why: "Lighter Moroccan plates on a roof" }
  - { name: Café des Épices, area: Central Medina, at: [31.6290, -7.9872], cuisine: [cafe, moroccan], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, halal], hours: "09:00-22:00",
      why: "Sandwiches above the basket sellers" }
  - { name: Chez Lamine, aka: [Mechoui Alley], area: Central Medina, at: [31.6265, -7.9880], cuisine: [moroccan], price: 1, serves: [lunch], diets: [halal], hours: "11:30-17:00",
      why: "Pit-roast lamb sold by weight" }
  - { name: Terrasse des Épices, area: Northern Medina, at: [31.6315, -7.9893], cuisine: [moroccan], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00",
      why: "Shaded booths over Souk Cherifia" }
  - { name: Le Jardin, area: Northern Medina, at: [31.6320, -7.9888], cuisine: [moroccan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:30", kids: great,
      why: "A green-tiled court of banana plants" }
  - { name: Café Arabe, area: Central Medina, at: [31.6303, -7.9897], cuisine: [moroccan, italian], price: 3, serves: [lunch, dinner, drinks], hours: "11:00-23:00",
      why: "One of few medina roofs with wine" }
  - { name: Dar Cherifa, area: Central Medina, at: [31.6291, -7.9902], cuisine: [moroccan], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "12:00-22:00",
      why: "Couscous in a 16th-century house" }
  - { name: Le Foundouk, area: Northern Medina, at: [31.6320, -7.9848], cuisine: [moroccan, french], price: 3, serves: [dinner], hours: "Th-Tu 19:00-23:30", book: advised,
      why: "A candlelit former caravan inn" }
  - { name: Dar Yacout, area: Northern Medina, at: [31.6365, -7.9925], cuisine: [moroccan], price: 4, serves: [dinner], hours: "Tu-Su 19:30-23:30", book: required, kids: dull,
      why: "A set feast in a lantern-lit mansion" }
  - { name: Bacha Coffee, area: Northern Medina, at: [31.6315, -7.9923], cuisine: [cafe], price: 3, serves: [snack, lunch], diets: [vegetarian], hours: "Tu-Su 10:00-18:00",
      why: "Gold pots inside the pasha's palace", tip: "Put your name down on arrival, as the wait can pass two hours." }
  - { name: Café Clock, area: Kasbah and Mellah, at: [31.6130, -7.9875], cuisine: [moroccan, cafe], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, halal], hours: "09:00-22:00", kids: great,
      why: "Camel burgers and storytellers" }
  - { name: La Famille, area: Kasbah and Mellah, at: [31.6228, -7.9843], cuisine: [vegetarian], price: 2, serves: [lunch], diets: [vegetarian], hours: "Tu-Su 12:00-16:00", book: advised,
      why: "A meat-free lunch under lemon trees" }
  - { name: Naranj, area: Kasbah and Mellah, at: [31.6243, -7.9850], cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, halal], hours: "Mo-Sa 12:30-22:00",
      why: "Mezze for a night off from tagine" }
  - { name: Kosybar, area: Kasbah and Mellah, at: [31.6200, -7.9845], cuisine: [moroccan, international], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-23:30",
      why: "A terrace level with the storks" }
  - { name: Al Fassia, area: Guéliz, at: [31.6365, -8.0130], cuisine: [moroccan], price: 3, serves: [lunch, dinner], hours: "We-Mo 12:00-14:30,19:30-23:00", book: advised,
      why: "Lamb shoulder from an all-woman kitchen" }
  - { name: Amal, aka: [Amal Women's Training Center], area: Guéliz, at: [31.6392, -8.0137], cuisine: [moroccan], price: 1, serves: [lunch], diets: [vegetarian, halal], hours: "Mo-Sa 12:00-15:30", book: advised,
      why: "Home cooking that trains women for work" }
  - { name: Grand Café de la Poste, area: Guéliz, at: [31.6332, -8.0098], cuisine: [french], price: 3, serves: [breakfast, lunch, dinner, drinks], hours: "09:00-23:30",
      why: "A 1920s brasserie with a veranda" }
  - { name: Pâtisserie des Princes, area: Central Medina, at: [31.6240, -7.9893], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-21:00",
      why: "Gazelle horns and almond briouats" }
dayTrips:
  - name: Imlil
    aka: [High Atlas, Atlas Mountains]
    at: [31.1360, -7.9195]
    by: taxi
    minutes: 100
    around: taxi
    how: "Hire a grand taxi or a driver for the day by way of Asni, and take on a mountain guide in the village."
    about: "The trailhead for Mount Toubkal, at 1,740 metres and often snowy in winter."
    sights:
      - { name: Walk to Aroumd, aka: [Armed], is: hike, at: [31.1355, -7.9195], fame: 4, minutes: 170, tags: [nature, views, local-life], setting: outdoor, price: 0, hours: "24/7", effort: hard,
          why: "Mule paths under North Africa's top peak", about: "A loop climbs through walnut and apple terraces to a village built on an old rockslide." }
      - { name: Imlil waterfalls, aka: [Cascades d'Imlil], is: nature, at: [31.1290, -7.9195], fame: 3, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Oranges chilled in the spray", about: "Small falls with juice stalls lie half an hour above the road." }
    eateries:
      - { name: Kasbah du Toubkal, at: [31.1322, -7.9188], cuisine: [moroccan], price: 3, serves: [lunch], hours: "12:00-15:00", book: required,
          why: "A set lunch facing the summits" }
  - name: Essaouira
    at: [31.5125, -9.7700]
    by: bus
    minutes: 195
    around: taxi
    how: "Supratours and CTM coaches take about three hours; buy the return seat in advance."
    about: "A windy white and blue port, often fifteen degrees cooler than Marrakesh in summer."
    sights:
      - { name: Essaouira medina and ramparts, aka: [Skala de la Ville], is: quarter, at: [31.5143, -9.7725], fame: 4, minutes: 110, tags: [history, shopping, views], setting: outdoor, price: 0, hours: "09:00-17:30",
          why: "Bronze cannon over the Atlantic", about: "Straight 18th-century streets lead to a sea bastion with woodworkers in its vaults." }
      - { name: Essaouira fishing port, is: market, at: [31.5095, -9.7745], fame: 3, minutes: 45, tags: [local-life, food], setting: outdoor, price: 0, hours: "08:00-18:00",
          why: "Blue boats and screaming gulls", about: "Sardines and conger are sold from crates straight off the quay." }
  - name: Ourika Valley
    aka: [Setti Fatma]
    at: [31.3700, -7.7850]
    by: taxi
    minutes: 55
    around: taxi
    how: "Agree a day rate with a driver, and stay away when storms are forecast, as the river floods suddenly."
    about: "The nearest mountain valley, where city families picnic with their feet in the stream."
    sights:
      - { name: Setti Fatma waterfalls, is: hike, at: [31.2250, -7.6750], fame: 3, minutes: 110, tags: [nature, adventure], setting: outdoor, price: 0, hours: "24/7", effort: hard,
          why: "A scramble to the first of seven falls", about: "Plank bridges and slippery boulders lead up from a village of riverside cafés." }
      - { name: Anima Garden, is: garden, at: [31.3960, -7.8270], fame: 3, minutes: 80, tags: [art, nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
          why: "Sculptures lurking in the bamboo", about: "André Heller planted this dense, playful garden on the plain before the valley mouth." }
