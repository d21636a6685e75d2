name: Madrid
depth: full
country: ES
region: europe
timeZone: Europe/Madrid
at: [40.4168, -3.7035]
categories: [city]
tagline: Great paintings and late dinners
expect: >-
  Madrid has few must-see monuments, but three great art museums on one avenue and a street life that runs past midnight.
  Lunch starts at two and dinner at nine, with a vermouth or a small beer to bridge the gaps.
  July and August are fiercely hot, and many family restaurants shut for August. Winter days are bright and the nights cold.
  Watch your pockets around Sol and at the Rastro.
highlights:
  - Velázquez and Goya at the Prado
  - Standing in front of Guernica
  - Bar to bar along Cava Baja
  - A rowing boat in the Retiro
  - Churros and chocolate after midnight
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [10, 12, 16, 19, 23, 29, 33, 32, 27, 20, 14, 10]
  lowC: [3, 4, 6, 8, 12, 17, 20, 19, 16, 11, 6, 4]
  rainDays: [6, 5, 5, 7, 6, 3, 1, 2, 3, 7, 7, 7]
closingDays: Jan 1,Dec 25 off
transport:
  mode: metro
  kmh: 24
  accessMinutes: 12
  advice: >-
    The centre is walkable, and the metro covers the rest until about 01:30. Load a ten-trip ticket on a Multi card,
    which a group can share and which works on city buses too. Cercanías trains have their own tickets.
    The white taxis are metered, with a flat fare from the airport.
areas:
  - { name: Sol, aka: [Centro, Gran Vía], at: [40.4180, -3.7030], stay: true,
      about: "The busy middle of town, a walk from nearly everything and never quiet." }
  - { name: Austrias, aka: [Palacio, Ópera, Madrid de los Austrias], at: [40.4165, -3.7110], stay: true,
      about: "Brick convents and small squares between the Plaza Mayor and the palace." }
  - { name: La Latina, at: [40.4115, -3.7105],
      about: "The medieval street plan, filled with taverns and packed on Sundays." }
  - { name: Las Letras, aka: [Huertas, Barrio de las Letras], at: [40.4140, -3.6990], stay: true,
      about: "The writers' quarter, sloping from Plaza de Santa Ana to the museums." }
  - { name: Retiro, aka: [Paseo del Prado, Jerónimos], at: [40.4145, -3.6900],
      about: "The museum avenue and the park behind it." }
  - { name: Lavapiés, aka: [Embajadores], at: [40.4088, -3.7005],
      about: "A steep, mixed neighbourhood of old tenements, curry houses and art spaces." }
  - { name: Malasaña, aka: [Chueca, Conde Duque], at: [40.4250, -3.7025], stay: true,
      about: "Bars and independent shops north of the Gran Vía, running east into Chueca." }
  - { name: Salamanca, aka: [Barrio de Salamanca], at: [40.4270, -3.6830], stay: true,
      about: "A wealthy 19th-century grid of fashion shops and mansions." }
  - { name: Chamberí, at: [40.4360, -3.6990],
      about: "A handsome residential district with many bars and few visitors." }
  - { name: Argüelles, aka: [Moncloa], at: [40.4270, -3.7180],
      about: "The western edge of the plateau, where parks drop towards the river." }
  - { name: Chamartín, at: [40.4530, -3.6880],
      about: "Offices and football on the northern stretch of the Castellana." }
  - { name: Arganzuela, at: [40.3960, -3.7000],
      about: "Former industrial land along the Manzanares, south of Atocha." }
  - { name: Casa de Campo, at: [40.4140, -3.7470],
      about: "A former royal hunting estate of pines and holm oaks west of the river." }
hubs:
  - { name: Madrid-Barajas Airport, aka: [Adolfo Suárez Madrid-Barajas, Barajas], is: airport, code: MAD, at: [40.4680, -3.5700], by: metro, minutes: 50,
      how: "Metro line 8 runs to Nuevos Ministerios, with an airport supplement. The yellow express bus goes to Cibeles day and night." }
  - { name: Atocha station, aka: [Madrid Puerta de Atocha], is: station, at: [40.4065, -3.6905], by: metro, minutes: 20,
      how: "Take metro line 1, or a Cercanías train one stop to Sol." }
  - { name: Chamartín station, aka: [Madrid Chamartín], is: station, at: [40.4721, -3.6824], by: train, minutes: 30,
      how: "Cercanías lines C3 and C4 reach Sol in two stops." }
  - { name: Estación Sur, aka: [Méndez Álvaro coach station], is: coach, at: [40.3945, -3.6780], by: metro, minutes: 30,
      how: "Ride line 6 to Pacífico and change to line 1." }
dishes:
  - { name: cocido madrileño, for: meal, about: "A chickpea stew served in turns: broth, then vegetables, then the meats." }
  - { name: a bocadillo de calamares, for: snack, about: "Fried squid rings in a plain roll, sold around the Plaza Mayor." }
  - { name: tortilla, for: snack, diets: [vegetarian, gluten-free], about: "Potato omelette by the wedge, preferably runny in the middle." }
  - { name: huevos rotos, for: meal, about: "Fried eggs broken over chips, usually with cured ham." }
  - { name: callos, for: meal, about: "Tripe stewed with chorizo, black pudding and paprika." }
  - { name: churros with chocolate, for: snack, diets: [vegetarian], about: "Ridged fried dough, dipped in a cup almost too thick to drink." }
  - { name: vermouth on tap, for: drink, about: "Sweet, red and poured over ice with an olive before lunch." }
sights:
  - { name: Prado Museum, aka: [Museo del Prado, El Prado], is: gallery, area: Retiro, at: [40.4146, -3.6923], fame: 5, minutes: 195, tags: [art, history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-20:00; Su 10:00-19:00; Jan 6,Dec 24,Dec 31 10:00-14:00; May 1 off", best: morning, book: advised,
      why: "Las Meninas, Bosch and Goya", about: "The Spanish kings' pictures, with more Velázquez and Goya than anywhere else and rooms of Titian and Rubens.", tip: "The last two hours are free, with a very long queue." }
  - { name: Royal Palace, aka: [Palacio Real, Royal Palace of Madrid], is: palace, area: Austrias, at: [40.4168, -3.7137], fame: 5, minutes: 120, tags: [history, architecture, art], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Apr-Sep Mo-Sa 10:00-19:00; Su 10:00-16:00; Jan 6,May 1,Oct 12,Dec 24,Dec 31 off", book: advised,
      why: "A throne room painted by Tiepolo", about: "The Bourbons' granite palace, still used for state dinners, with a room walled in porcelain.", tip: "Official ceremonies close it at short notice." }
  - { name: Retiro Park, aka: [Parque del Buen Retiro, El Retiro], is: park, area: Retiro, at: [40.4172, -3.6845], fame: 5, minutes: 105, tags: [nature, local-life], setting: outdoor, price: 0, hours: "06:00-22:00; Apr-Sep 06:00-24:00", best: afternoon, kids: great, everyDay: true,
      why: "Rowing boats in a king's garden", about: "Shaded avenues, a rose garden and weekend puppet shows around a rectangular lake.", tip: "The gates are shut in high wind or extreme heat." }
  - { name: Reina Sofía Museum, aka: [Museo Reina Sofía, Museo Nacional Centro de Arte Reina Sofía], is: gallery, area: Lavapiés, at: [40.4085, -3.6943], fame: 5, minutes: 135, tags: [art, history], setting: indoor, price: 2, hours: "Mo,We-Sa 10:00-21:00; Su 10:00-14:30; Jan 6,May 1,May 15,Nov 9,Dec 24,Dec 31 off", book: advised,
      why: "Picasso's Guernica", about: "Spanish art of the 20th century, strong on Dalí and Miró, in a former hospital." }
  - { name: Plaza Mayor, is: square, area: Austrias, at: [40.4154, -3.7074], fame: 5, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "The Habsburgs' arcaded stage", about: "Its 237 balconies once overlooked bullfights and trials of the Inquisition." }
  - { name: Thyssen-Bornemisza Museum, aka: [Museo Thyssen, Thyssen], is: gallery, area: Retiro, at: [40.4161, -3.6949], fame: 4, minutes: 135, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-19:00; Mo 12:00-16:00; May 1,Dec 24,Dec 31 off",
      why: "From Van Eyck to Hopper in one walk", about: "Two barons' collection supplies the Impressionists, Expressionists and Americans that its neighbours lack." }
  - { name: Puerta del Sol, is: square, area: Sol, at: [40.4169, -3.7035], fame: 4, minutes: 20, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Kilometre zero and the bronze bear", about: "Spain's roads are measured from here, and its New Year is rung in by the clock." }
  - { name: Gran Vía, is: quarter, area: Sol, at: [40.4200, -3.7020], fame: 4, minutes: 50, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Domes, statues and theatre signs", about: "An avenue driven through the old town from 1910, best walked west from the Metrópolis building." }
  - { name: San Miguel Market, aka: [Mercado de San Miguel, Market of San Miguel], is: market, area: Austrias, at: [40.4154, -3.7090], fame: 4, minutes: 45, tags: [food], setting: indoor, price: 0, hours: "10:00-24:00",
      why: "Tapas counters under iron and glass", about: "A hall of 1916 where ham, oysters and wine are sold by the bite, at visitors' prices." }
  - { name: Temple of Debod, aka: [Templo de Debod], is: viewpoint, area: Argüelles, at: [40.4240, -3.7177], fame: 4, minutes: 45, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "An Egyptian temple against the sunset", about: "A gift saved from the Aswan dam, rebuilt in a park on a west-facing bluff.", tip: "Going inside needs a free timed ticket and is not possible on Mondays." }
  - { name: El Rastro, aka: [Rastro flea market], is: market, area: La Latina, at: [40.4092, -3.7073], fame: 4, minutes: 100, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Su 09:00-15:00", best: morning,
      why: "The Sunday flea market", about: "Hundreds of stalls run down Ribera de Curtidores, with the real junk in the side streets.", tip: "Arrive by ten and carry your bag in front." }
  - { name: Bernabéu Stadium, aka: [Estadio Santiago Bernabéu, Santiago Bernabéu Stadium, Real Madrid], is: stadium, area: Chamartín, at: [40.4531, -3.6883], fame: 4, minutes: 100, tags: [sport], setting: mixed, price: 3, hours: "Mo-Sa 09:30-19:00; Su 10:00-18:30", kids: great, book: advised,
      why: "Real Madrid's row of European Cups", about: "The club museum and a view of the steel-wrapped ground from the stands.", tip: "The route is cut short or closed around matches." }
  - { name: Cava Baja, aka: [Calle de la Cava Baja], is: nightlife, area: La Latina, at: [40.4123, -3.7092], fame: 4, minutes: 90, tags: [food, nightlife, local-life], setting: mixed, price: 2, hours: "19:30-01:00", best: evening, kids: dull,
      why: "Fifty bars on one curving street", about: "Old coaching inns along the line of the city moat, where the custom is one drink and move on." }
  - { name: Plaza de Cibeles and Alcalá Gate, aka: [Plaza de Cibeles, Puerta de Alcalá], is: square, area: Retiro, at: [40.4195, -3.6920], fame: 4, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A goddess in a lion-drawn chariot", about: "The fountain stands before a palatial former post office, one block from Charles III's gateway." }
  - { name: Royal Collections Gallery, aka: [Galería de las Colecciones Reales], is: museum, area: Austrias, at: [40.4160, -3.7153], fame: 3, minutes: 110, tags: [art, history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-20:00; Su 10:00-19:00; Jan 6,May 1,Dec 24,Dec 31 off",
      why: "Tapestries, coaches and a Caravaggio", about: "Three long halls cut into the cliff below the cathedral, beside remains of the Moorish wall." }
  - { name: Almudena Cathedral, aka: [Catedral de la Almudena], is: church, area: Austrias, at: [40.4156, -3.7143], fame: 3, minutes: 35, tags: [religion, architecture], setting: indoor, price: 0, hours: "10:00-20:00; Su 13:30-18:00",
      why: "Grey outside, pop colours overhead", about: "Consecrated only in 1993, above an older crypt with hundreds of columns." }
  - { name: Corral de la Morería, is: show, area: La Latina, at: [40.4127, -3.7142], fame: 3, minutes: 80, tags: [music, nightlife], setting: indoor, price: 3, hours: "19:20-20:50,22:15-23:45; Dec 24 off", best: evening, book: required,
      why: "Top flamenco dancers since 1956", about: "A small room where you sit close enough to feel the heelwork, with two shows a night." }
  - { name: Círculo de Bellas Artes rooftop, aka: [Círculo de Bellas Artes, Azotea del Círculo], is: viewpoint, area: Sol, at: [40.4184, -3.6965], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 1, hours: "10:00-24:00", best: sunset,
      why: "The Gran Vía from seven floors up", about: "An arts club's terrace and bar, watched over by a statue of Minerva." }
  - { name: National Archaeological Museum, aka: [Museo Arqueológico Nacional], is: museum, area: Salamanca, at: [40.4235, -3.6888], fame: 3, minutes: 120, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 09:30-20:00; Su 09:30-15:00; Jan 6,May 1,Dec 24,Dec 31 off",
      why: "The Lady of Elche and Visigothic crowns", about: "Spain from the first hunters to al-Andalus, clearly displayed and rarely crowded." }
  - { name: Descalzas Reales Convent, aka: [Monasterio de las Descalzas Reales], is: church, area: Sol, at: [40.4183, -3.7062], fame: 3, minutes: 70, tags: [art, religion, history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-14:00,16:00-18:30; Su 10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: dull, book: required,
      why: "The dowries of royal nuns", about: "A closed order lives among Rubens tapestries and a frescoed staircase, shown to small guided groups." }
  - { name: Plaza de Santa Ana and Huertas, aka: [Plaza de Santa Ana, Literary Quarter], is: quarter, area: Las Letras, at: [40.4147, -3.7008], fame: 3, minutes: 50, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Verses set in brass underfoot", about: "The streets where Cervantes and Lope de Vega lived as rivals, now full of beer halls." }
  - { name: Royal Botanical Garden, aka: [Real Jardín Botánico], is: garden, area: Retiro, at: [40.4122, -3.6917], fame: 3, minutes: 65, tags: [nature], setting: outdoor, price: 1, hours: "10:00-17:30; Apr-Sep 10:00-19:30",
      why: "Green terraces next to the Prado", about: "Beds laid out in 1781 for plants from Spain's expeditions, with glasshouses and bonsai." }
  - { name: Malasaña streets, aka: [Plaza del Dos de Mayo, Malasaña], is: quarter, area: Malasaña, at: [40.4269, -3.7041], fame: 3, minutes: 65, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Tiled shopfronts and vintage rails", about: "The home of the 1980s Movida centres on a square named for the rising against Napoleon." }
  - { name: Cerralbo Museum, aka: [Museo Cerralbo], is: museum, area: Argüelles, at: [40.4237, -3.7146], fame: 3, minutes: 65, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Sa 09:30-15:00; Su 10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off",
      why: "A marquis's house, crammed as he left it", about: "Armour, clocks and an El Greco lead up to a mirrored ballroom." }
  - { name: San Francisco el Grande, aka: [Real Basílica de San Francisco el Grande], is: church, area: La Latina, at: [40.4105, -3.7142], fame: 3, minutes: 45, tags: [architecture, art, religion], setting: indoor, price: 1, hours: "Tu-Fr 10:30-12:30,16:00-17:30; Jul-Sep Tu-Fr 10:30-12:30",
      why: "A dome wider than St Paul's", about: "A round basilica with an early Goya altarpiece that includes his self-portrait." }
  - { name: Plaza de Oriente, is: square, area: Austrias, at: [40.4183, -3.7121], fame: 3, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Stone kings between palace and opera", about: "Hedged gardens around a rearing statue of Philip IV that Galileo helped to balance." }
  - { name: Liria Palace, aka: [Palacio de Liria], is: palace, area: Argüelles, at: [40.4277, -3.7126], fame: 3, minutes: 75, tags: [art, history], setting: indoor, price: 2, hours: "10:15-13:45,16:15-18:45; Mo 10:15-13:45; Jan 6 off", kids: dull, book: advised,
      why: "The Duke of Alba's own front rooms", about: "A lived-in palace with Goya's White Duchess and letters written by Columbus." }
  - { name: Madrid Río, is: park, area: Arganzuela, at: [40.3985, -3.7105], fame: 3, minutes: 80, tags: [nature, local-life, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Slides and fountains over a buried road", about: "A riverside park on top of the ring motorway, crossed by baroque and spiral steel bridges." }
  - { name: Royal Academy of San Fernando, aka: [Real Academia de Bellas Artes de San Fernando], is: gallery, area: Sol, at: [40.4179, -3.7006], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-15:00; Aug off; Jan 6,May 1,May 30,Nov 9,Dec 24,Dec 31 off", kids: dull,
      why: "Thirteen Goyas and hardly a visitor", about: "The gallery of the school that Picasso left and Dalí was expelled from." }
  - { name: Lázaro Galdiano Museum, aka: [Museo Lázaro Galdiano], is: museum, area: Salamanca, at: [40.4369, -3.6858], fame: 2, minutes: 85, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 09:30-15:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: dull,
      why: "Goya's witches in a publisher's villa", about: "Four floors of paintings, jewels and ivories, including a Bosch." }
  - { name: Las Ventas, aka: [Plaza de Toros de Las Ventas], is: stadium, area: Salamanca, at: [40.4320, -3.6633], fame: 2, minutes: 65, tags: [architecture, history], setting: mixed, price: 2, hours: "10:00-14:00; Nov-Feb 10:00-18:00",
      why: "Spain's largest bullring, when empty", about: "An audio tour of the brick and tile arena leads out onto the sand." }
  - { name: Matadero Madrid, is: gallery, area: Arganzuela, at: [40.3923, -3.6975], fame: 2, minutes: 70, tags: [art, architecture], setting: mixed, price: 0, hours: "Tu-Fr 17:00-21:00; Sa,Su 12:00-21:00",
      why: "New art in the city slaughterhouse", about: "Patterned brick sheds hold exhibitions, theatres and a documentary cinema." }
  - { name: CaixaForum Madrid, is: gallery, area: Las Letras, at: [40.4111, -3.6935], fame: 2, minutes: 65, tags: [art, architecture], setting: indoor, price: 1, hours: "10:00-20:00; Jan 6 off",
      why: "A power station that seems to float", about: "Touring exhibitions beside a wall planted four storeys high." }
  - { name: Museum of Romanticism, aka: [Museo del Romanticismo], is: museum, area: Malasaña, at: [40.4259, -3.6988], fame: 2, minutes: 55, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 09:30-18:30; Su 10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: dull,
      why: "Fans, pianos and duelling pistols", about: "A town house furnished as the well-to-do lived under Isabella II." }
  - { name: Madrid History Museum, aka: [Museo de Historia de Madrid], is: museum, area: Malasaña, at: [40.4258, -3.7009], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-19:00; Jan 6,May 1,Dec 24,Dec 31 off",
      why: "The whole city of 1830 as a model", about: "Maps and paintings of the capital, behind the overloaded baroque doorway of a poorhouse." }
  - { name: Naval Museum, aka: [Museo Naval], is: museum, area: Retiro, at: [40.4177, -3.6927], fame: 2, minutes: 75, tags: [history, science], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:00; Aug Tu-Su 10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: great,
      why: "The first map to show America", about: "Big shipyard models, astrolabes and Juan de la Cosa's chart of 1500." }
  - { name: National Museum of Decorative Arts, aka: [Museo Nacional de Artes Decorativas], is: museum, area: Retiro, at: [40.4179, -3.6899], fame: 2, minutes: 60, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Sa 09:30-15:00; Su 10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: dull,
      why: "A Valencian kitchen in painted tiles", about: "Furniture, glass and ceramics fill a small mansion beside the Retiro." }
  - { name: Lope de Vega House, aka: [Casa Museo Lope de Vega], is: museum, area: Las Letras, at: [40.4144, -3.6975], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: dull, book: required,
      why: "A playwright's study and orchard", about: "A rare ordinary house of the Golden Age, seen on a free tour." }
  - { name: Plaza de la Villa, is: square, area: Austrias, at: [40.4152, -3.7104], fame: 3, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The oldest doorways in town", about: "A 15th-century tower faces the slate spires of the former town hall." }
  - { name: Campo del Moro, aka: [Jardines del Campo del Moro], is: garden, area: Austrias, at: [40.4183, -3.7200], fame: 2, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "10:00-18:00; Jan 6,May 1,Oct 12,Dec 24,Dec 31 off", effort: moderate,
      why: "The palace from the foot of its lawn", about: "A wooded royal garden with peacocks, far below the state rooms." }
  - { name: Plaza de España, is: square, area: Argüelles, at: [40.4234, -3.7122], fame: 3, minutes: 25, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Don Quixote under two skyscrapers", about: "A replanted square with large playgrounds and a traffic-free path to the palace." }
  - { name: Mercado de la Paz, is: market, area: Salamanca, at: [40.4272, -3.6857], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 09:00-14:30; Jan 6,May 1,Aug 15,Oct 12 off", best: morning,
      why: "Where Salamanca buys its hake and ham", about: "A working market of 1882, tucked inside a block of smart shops." }
  - { name: Antón Martín Market, aka: [Mercado de Antón Martín], is: market, area: Lavapiés, at: [40.4117, -3.6988], fame: 2, minutes: 40, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 09:00-15:00; Jan 6,May 1,Aug 15,Oct 12 off", best: morning,
      why: "Olive stalls below a flamenco school", about: "Greengrocers and tiny kitchens share two floors next to the Cine Doré." }
  - { name: Chueca at night, aka: [Plaza de Chueca, Chueca], is: nightlife, area: Malasaña, at: [40.4227, -3.6976], fame: 3, minutes: 90, tags: [nightlife, local-life], setting: mixed, price: 2, hours: "19:00-02:00", best: evening, kids: no,
      why: "Terraces in the gay quarter", about: "Cocktail bars and old taverns around a small square that is the centre of Pride." }
  - { name: La Venencia, is: nightlife, area: Las Letras, at: [40.4159, -3.6995], fame: 2, minutes: 50, tags: [nightlife, history, food], setting: indoor, price: 1, hours: "19:30-00:30; Aug off", best: evening, kids: no,
      why: "Sherry, with the bill chalked on the bar", about: "A tobacco-brown room that has barely changed since the Civil War.", tip: "The house rules are no photographs and no tips." }
  - { name: Teatro Real, aka: [Royal Theatre], is: landmark, area: Austrias, at: [40.4182, -3.7107], fame: 2, minutes: 55, tags: [music, architecture], setting: indoor, price: 1, hours: "10:30-13:30; Aug off", kids: dull, book: advised,
      why: "The opera house by day", about: "An audio tour passes through the reception rooms and, rehearsals permitting, the auditorium." }
  - { name: San Antonio de los Alemanes, is: church, area: Malasaña, at: [40.4226, -3.7040], fame: 2, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:30-17:00; Aug off",
      why: "An oval church painted all over", about: "Frescoes by Luca Giordano and others cover every wall behind a plain brick corner." }
  - { name: Chamberí ghost station, aka: [Andén 0, Estación de Chamberí], is: museum, area: Chamberí, at: [40.4323, -3.6977], fame: 2, minutes: 40, tags: [history, science], setting: indoor, price: 0, hours: "Fr 16:00-20:00; Sa 10:00-14:00,16:00-20:00; Su 10:00-14:00", kids: great, book: required,
      why: "A metro stop sealed in 1966", about: "Tiled advertisements of the 1920s line a platform that trains still rush past." }
  - { name: Railway Museum, aka: [Museo del Ferrocarril], is: museum, area: Arganzuela, at: [40.3998, -3.6925], fame: 2, minutes: 80, tags: [science, history], setting: indoor, price: 1, hours: "10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: great,
      why: "Steam engines and early Talgos", about: "Four tracks of old trains in the iron shed of Delicias station.", tip: "A craft market takes over on the second weekend of most months." }
  - { name: Natural Sciences Museum, aka: [Museo Nacional de Ciencias Naturales], is: museum, area: Chamberí, at: [40.4405, -3.6897], fame: 2, minutes: 90, tags: [science, animals], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00; Aug Tu-Su 10:00-15:00; Jan 6,May 1 off", kids: great,
      why: "A giant sloth and a giant squid", about: "An old royal cabinet, with dinosaur casts and fine taxidermy." }
  - { name: Museum of the Americas, aka: [Museo de América], is: museum, area: Argüelles, at: [40.4382, -3.7221], fame: 2, minutes: 90, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 09:30-15:00; Su 10:00-15:00; Jan 6,May 1,Dec 24,Dec 31 off",
      why: "Quimbaya gold and Maya carving", about: "Objects from before and after the conquest, in a building modelled on a mission." }
  - { name: Faro de Moncloa, is: viewpoint, area: Argüelles, at: [40.4372, -3.7217], fame: 2, minutes: 35, tags: [views], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:30",
      why: "The sierra from a glass saucer", about: "A lift rises 92 metres up a mast at the edge of the university." }
  - { name: Parque del Oeste, aka: [Rosaleda], is: park, area: Argüelles, at: [40.4285, -3.7235], fame: 2, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "Cedars, slopes and May roses", about: "A hillside park that was the front line for most of the Civil War." }
  - { name: Casa de Campo lake, aka: [Lago de la Casa de Campo], is: park, area: Casa de Campo, at: [40.4186, -3.7328], fame: 2, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Boats with the skyline behind", about: "Terrace restaurants and pine woods beside Lago metro station." }
  - { name: Madrid Zoo Aquarium, aka: [Zoo Aquarium de Madrid], is: zoo, area: Casa de Campo, at: [40.4090, -3.7620], fame: 2, minutes: 210, tags: [animals], setting: outdoor, price: 3, hours: "11:00-17:00; Apr-Sep 11:00-19:00", kids: great,
      why: "Pandas in the royal hunting ground", about: "A big zoo of the 1970s with a shark tank and a farmyard." }
  - { name: Parque de Atracciones, aka: [Parque de Atracciones de Madrid], is: theme-park, area: Casa de Campo, at: [40.4119, -3.7500], fame: 1, minutes: 270, tags: [adventure], setting: outdoor, price: 3, hours: "Mar-Nov Sa,Su 12:00-19:00; Jun 15-Aug 12:00-20:00", kids: great,
      why: "Roller coasters on the metro map", about: "The city's funfair, with water rides and an area for small children." }
  - { name: Lavapiés streets, aka: [Lavapiés], is: quarter, area: Lavapiés, at: [40.4087, -3.7011], fame: 2, minutes: 50, tags: [local-life, art], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Murals and galleried tenements", about: "Senegalese canteens and Bengali grocers sit between some of Madrid's oldest taverns." }
  - { name: Las Vistillas, aka: [Jardines de Las Vistillas], is: viewpoint, area: La Latina, at: [40.4127, -3.7158], fame: 2, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Evening light on the cathedral", about: "A small terrace garden at the end of the Segovia viaduct." }
  - { name: Cibeles Palace viewpoint, aka: [Mirador Madrid, CentroCentro, Palacio de Cibeles], is: viewpoint, area: Retiro, at: [40.4188, -3.6920], fame: 2, minutes: 50, tags: [views, architecture], setting: mixed, price: 1, hours: "Tu-Su 10:30-14:00,16:00-19:30; Jan 6,May 1,Dec 24,Dec 31 off",
      why: "Up the tower of the old post office", about: "Timed visits to a balcony above the city hall, whose glass-roofed lobby is free." }
  - { name: Espacio Fundación Telefónica, aka: [Telefónica Building], is: gallery, area: Sol, at: [40.4204, -3.7017], fame: 1, minutes: 60, tags: [science, art], setting: indoor, price: 0, hours: "Tu-Su 10:00-20:00; Jan 6 off",
      why: "Digital art in a 1920s skyscraper", about: "Free shows on technology and culture, plus a floor of old telephones." }
  - { name: San Jerónimo el Real, aka: [Los Jerónimos], is: church, area: Retiro, at: [40.4144, -3.6910], fame: 1, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 10:30-13:00,18:00-20:00",
      why: "Where heirs to the throne were sworn", about: "A much-restored Gothic monastery church on the bank above the Prado." }
  - { name: Cuesta de Moyano, is: shop, area: Retiro, at: [40.4094, -3.6907], fame: 1, minutes: 25, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "10:30-14:00,17:00-19:00",
      why: "Thirty wooden bookstalls", about: "Second-hand dealers have lined this slope between Atocha and the park since 1925." }
  - { name: Calle de Serrano, aka: [Golden Mile, Milla de Oro], is: shop, area: Salamanca, at: [40.4275, -3.6873], fame: 2, minutes: 65, tags: [shopping], setting: mixed, price: 0, hours: "Mo-Sa 10:30-20:30; Su 12:00-20:00",
      why: "Spanish shoes, leather and fashion", about: "The main street of expensive Madrid, with smaller labels on Claudio Coello behind it." }
  - { name: Geomineral Museum, aka: [Museo Geominero], is: museum, area: Chamberí, at: [40.4420, -3.6998], fame: 1, minutes: 55, tags: [science, architecture], setting: indoor, price: 0, hours: "09:00-14:00; Jan 6,May 1,Dec 24,Dec 31 off", kids: great,
      why: "Fossils beneath a stained-glass roof", about: "Wooden cabinets and three tiers of iron balconies inside the geological institute." }
eateries:
  - { name: Botín, aka: [Sobrino de Botín], area: Austrias, at: [40.4142, -3.7080], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "13:00-16:00,20:00-23:30", book: required,
      why: "Suckling pig from an oven of 1725" }
  - { name: Chocolatería San Ginés, area: Sol, at: [40.4168, -3.7068], cuisine: [cafe, dessert], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-23:30", kids: great,
      why: "Churros at marble tables since 1894" }
  - { name: Casa Lucio, area: La Latina, at: [40.4120, -3.7096], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "13:00-16:00,20:30-23:30; Aug off", book: required,
      why: "Broken eggs, as served to kings" }
  - { name: La Bola, aka: [Taberna La Bola], area: Austrias, at: [40.4204, -3.7104], cuisine: [spanish], price: 3, serves: [lunch], hours: "13:30-16:00", book: advised,
      why: "Cocido in its own clay jug" }
  - { name: Casa Labra, area: Sol, at: [40.4172, -3.7046], cuisine: [tapas], price: 1, serves: [lunch, snack], hours: "Tu-Sa 11:30-15:30,18:00-22:00",
      why: "Fried cod, eaten standing up" }
  - { name: Bar La Campana, area: Austrias, at: [40.4148, -3.7067], cuisine: [spanish, sandwiches], price: 1, serves: [lunch, dinner, snack], hours: "Tu-Su 10:00-22:30",
      why: "The squid sandwich with the queue" }
  - { name: Bodega de la Ardosa, area: Malasaña, at: [40.4238, -3.7018], cuisine: [tapas], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:00-01:00",
      why: "Soft tortilla among dusty bottles" }
  - { name: Casa Dani, area: Salamanca, at: [40.4273, -3.6855], cuisine: [spanish], price: 1, serves: [breakfast, lunch], hours: "Mo-Fr 07:30-19:00; Sa 07:30-16:00",
      why: "A market bar famed for its omelette" }
  - { name: Casa Alberto, area: Las Letras, at: [40.4139, -3.6998], cuisine: [spanish, tapas], price: 2, serves: [lunch, dinner, drinks], hours: "Tu-Sa 12:00-23:00; Su 12:00-16:00; Aug off",
      why: "Oxtail in a house where Cervantes lived" }
  - { name: La Casa del Abuelo, area: Sol, at: [40.4158, -3.7016], cuisine: [tapas, seafood], price: 2, serves: [lunch, dinner], hours: "12:00-24:00",
      why: "Garlic prawns and sweet red wine" }
  - { name: Lhardy, area: Sol, at: [40.4166, -3.7014], cuisine: [spanish, french], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 13:00-16:00,20:00-23:00; Su 13:00-16:00", book: advised, kids: dull,
      why: "Silver service in salons of 1839" }
  - { name: Cervecería Cervantes, area: Las Letras, at: [40.4141, -3.6955], cuisine: [tapas, seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:30-23:30; Su 12:30-16:00",
      why: "Octopus and cold beer near the Prado" }
  - { name: El Brillante, area: Lavapiés, at: [40.4088, -3.6932], cuisine: [spanish, sandwiches], price: 1, serves: [breakfast, lunch, dinner], hours: "08:00-23:00",
      why: "A loud steel bar opposite Atocha" }
  - { name: La Castela, area: Retiro, at: [40.4200, -3.6768], cuisine: [tapas, spanish], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 13:00-16:30,20:00-24:00; Aug off", book: advised,
      why: "Clams in sherry beyond the park" }
  - { name: Juana La Loca, area: La Latina, at: [40.4113, -3.7111], cuisine: [tapas], price: 3, serves: [lunch, dinner], hours: "Tu-Su 13:30-16:30,20:00-23:30",
      why: "Tortilla dark with caramelised onion" }
  - { name: Taberna Antonio Sánchez, area: Lavapiés, at: [40.4109, -3.7043], cuisine: [spanish], price: 2, serves: [lunch, dinner], hours: "Tu-Sa 12:30-16:00,20:00-23:30; Su 12:30-16:00",
      why: "Tripe at a bullfighter's zinc bar" }
  - { name: Artemisa Sol, aka: [Artemisa], area: Sol, at: [40.4193, -3.7031], cuisine: [vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, gluten-free], hours: "13:30-16:00,20:30-23:00",
      why: "No meat and no gluten, off the Gran Vía" }
  - { name: Casa Mingo, area: Argüelles, at: [40.4250, -3.7250], cuisine: [spanish, asturian], price: 1, serves: [lunch, dinner], hours: "12:00-23:00", kids: great,
      why: "Roast chicken and cider among barrels" }
  - { name: Celso y Manolo, area: Malasaña, at: [40.4203, -3.6975], cuisine: [tapas, spanish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-16:30,19:30-23:30", book: advised,
      why: "Big tomatoes on a long marble bar" }
  - { name: La Mallorquina, area: Sol, at: [40.4166, -3.7047], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "08:30-21:00", kids: great,
      why: "Custard napolitanas on the corner of Sol" }
dayTrips:
  - name: Toledo
    at: [39.8595, -4.0215]
    by: train
    minutes: 75
    how: "Book an Avant train from Atocha, which takes 35 minutes, then ride a bus up to Plaza de Zocodover."
    about: "The old capital, a steep knot of churches, synagogues and mosques in a loop of the Tagus."
    sights:
      - { name: Toledo Cathedral, aka: [Catedral Primada], is: church, at: [39.8570, -4.0238], fame: 5, minutes: 95, tags: [architecture, art, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:00-18:00; Su 14:00-18:00",
          why: "Spain's richest Gothic church", about: "A baroque skylight bursts through the vault, and the sacristy is hung with El Grecos." }
      - { name: Santo Tomé, aka: [Iglesia de Santo Tomé], is: church, at: [39.8566, -4.0282], fame: 4, minutes: 25, tags: [art], setting: indoor, price: 1, hours: "10:00-17:45",
          why: "The Burial of the Count of Orgaz", about: "El Greco's best-known picture remains above the tomb that it was painted for." }
      - { name: Santa María la Blanca, aka: [Synagogue of Santa María la Blanca], is: synagogue, at: [39.8570, -4.0304], fame: 3, minutes: 30, tags: [architecture, history], setting: indoor, price: 1, hours: "10:00-17:45",
          why: "White horseshoe arches in five rows", about: "Built for Jews by Muslim craftsmen around 1200, and later seized as a church." }
      - { name: San Juan de los Reyes, aka: [Monastery of San Juan de los Reyes], is: church, at: [39.8579, -4.0316], fame: 3, minutes: 40, tags: [architecture, history], setting: mixed, price: 1, hours: "10:00-17:45",
          why: "Ferdinand and Isabella's cloister", about: "The chains of freed Christian captives hang on its outside wall." }
    eateries:
      - { name: Bar Ludeña, at: [39.8583, -4.0222], cuisine: [spanish, tapas], price: 1, serves: [lunch], hours: "Th-Tu 12:00-16:00",
          why: "The home of carcamusas pork stew" }
  - name: Segovia
    at: [40.9480, -4.1180]
    by: train
    minutes: 85
    how: "Fast trains from Chamartín take 30 minutes, and bus 11 meets them for the ride to the aqueduct."
    about: "A honey-coloured town on a rock beyond the mountains, several degrees colder than Madrid."
    sights:
      - { name: Aqueduct of Segovia, aka: [Acueducto de Segovia], is: landmark, at: [40.9480, -4.1178], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
          why: "167 Roman arches without mortar", about: "Granite blocks carry a water channel 28 metres above the square." }
      - { name: Alcázar of Segovia, aka: [Alcázar de Segovia], is: castle, at: [40.9525, -4.1322], fame: 4, minutes: 85, tags: [history, views], setting: mixed, price: 2, hours: "10:00-18:00; Jan 6 off", kids: great, effort: moderate,
          why: "A castle like the prow of a ship", about: "Slate turrets, gilded ceilings and a keep with 152 steps." }
      - { name: Segovia Cathedral, aka: [Catedral de Segovia], is: church, at: [40.9503, -4.1253], fame: 3, minutes: 45, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:30-18:00; Su 13:00-18:00",
          why: "Among the last Gothic cathedrals", about: "Begun in 1525, with a cloister moved stone by stone from its ruined predecessor." }
    eateries:
      - { name: Mesón de Cándido, at: [40.9477, -4.1181], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "13:00-16:30,20:00-22:30", book: advised,
          why: "Suckling pig carved with a plate" }
  - name: El Escorial
    aka: [San Lorenzo de El Escorial]
    at: [40.5910, -4.1470]
    by: bus
    minutes: 80
    how: "Buses 661 and 664 leave Moncloa several times an hour and stop ten minutes' walk from the monastery."
    about: "Philip II's granite monastery and palace, at the foot of the Guadarrama. It is closed on Mondays."
    sights:
      - { name: Monastery of El Escorial, aka: [Real Monasterio de San Lorenzo de El Escorial, El Escorial], is: palace, at: [40.5895, -4.1480], fame: 4, minutes: 165, tags: [history, architecture, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 6,May 1,Aug 10,Dec 24,Dec 31 off", effort: moderate, book: advised,
          why: "An empire run from a monk's cell", about: "A severe grid of courtyards holds a painted library and the marble vault of Spain's kings." }
      - { name: Prince's Cottage gardens, aka: [Casita del Príncipe], is: garden, at: [40.5853, -4.1375], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "Tu-Su 10:00-18:00",
          why: "Sequoias on the way to the station", about: "A walled park around the pleasure house of the future Charles IV." }
      - { name: Philip II's Seat, aka: [Silla de Felipe II], is: viewpoint, at: [40.5685, -4.1525], fame: 2, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", effort: hard, daylight: true,
          why: "The monastery from a carved boulder", about: "A rock platform in the Herrería oak woods, some 45 minutes from town on foot." }
