name: Mexico City
aka: [Ciudad de México, CDMX, México DF]
depth: full
country: MX
region: latin-america
timeZone: America/Mexico_City
at: [19.4195, -99.1620]
categories: [city]
tagline: Murals, markets and tacos at midnight
expect: >-
  Mexico City is a vast capital sinking into the bed of an Aztec lake, best taken one walkable neighbourhood at a time.
  It has superb museums, nearly all shut on Mondays, and good food on every corner. At 2,240 metres the sun is strong and stairs leave you breathless; summer afternoons bring downpours.
  Traffic is heavy. Drink filtered water, guard your phone in crowds and take an app taxi at night.
highlights: [The Sun Stone at the Anthropology Museum, Frida Kahlo's blue house, Tacos al pastor off the spit, A painted boat at Xochimilco, The pyramids of Teotihuacan]
bestMonths: [2, 3, 4, 10, 11]
nights: [4, 7]
climate:
  highC: [22, 24, 26, 27, 27, 26, 24, 24, 23, 23, 23, 22]
  lowC: [8, 9, 11, 13, 13, 14, 13, 13, 13, 11, 9, 8]
  rainDays: [2, 2, 3, 6, 10, 16, 21, 20, 17, 8, 3, 1]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 17
  accessMinutes: 8
  advice: >-
    Uber and DiDi are cheap and safer than hailing in the street. The metro and Metrobús beat the traffic and take one rechargeable card or a bank card,
    with front sections for women and children; avoid them at rush hour. Reforma is closed to cars on Sunday mornings.
  links: [[Xochimilco, Centro Histórico, taxi, 70], [Xochimilco, Roma, taxi, 65], [Xochimilco, Condesa, taxi, 65], [Xochimilco, Polanco, taxi, 75]]
areas:
  - { name: Centro Histórico, aka: [Historic centre], at: [19.4335, -99.1350], stay: true, about: "Tilting palaces and street trade, packed by day and shuttered at night." }
  - { name: Alameda, at: [19.4355, -99.1450], about: "Museums around the old park, with Buenavista to the north." }
  - { name: Roma, at: [19.4170, -99.1620], stay: true, about: "Mansions of the 1900s turned into restaurants and galleries." }
  - { name: Condesa, at: [19.4120, -99.1720], stay: true, about: "Art deco flats, parks and dog walkers." }
  - { name: Reforma, aka: [Juárez, Zona Rosa], at: [19.4290, -99.1610], stay: true, about: "Towers and big hotels along the main boulevard." }
  - { name: Chapultepec, at: [19.4200, -99.1880], about: "A huge wooded park with the national museums in it." }
  - { name: Polanco, at: [19.4335, -99.1950], stay: true, about: "Embassies, luxury shops and tasting menus." }
  - { name: Coyoacán, at: [19.3500, -99.1625], about: "A cobbled colonial town swallowed by the southern suburbs." }
  - { name: San Ángel, at: [19.3380, -99.1890], about: "Walled gardens and convents beside the national university." }
  - { name: Xochimilco, at: [19.2570, -99.1000], about: "The last of the lake's canals and island farms." }
  - { name: La Villa and Tlatelolco, at: [19.4680, -99.1270], about: "Working districts on the pilgrims' road north." }
hubs:
  - { name: Mexico City Airport, aka: [Benito Juárez International Airport], is: airport, code: MEX, at: [19.4355, -99.0830], by: taxi, minutes: 40, how: "Buy an authorised taxi ticket at a booth inside the terminal." }
  - { name: Felipe Ángeles Airport, aka: [AIFA], is: airport, code: NLU, at: [19.7350, -99.0260], by: taxi, minutes: 85, how: "It lies 45 km north, so allow plenty of time by taxi or coach." }
  - { name: Terminal del Norte, is: coach, at: [19.4795, -99.1395], by: taxi, minutes: 35, how: "Use the prepaid taxi booth, or metro line 5." }
  - { name: TAPO, is: coach, at: [19.4300, -99.1125], by: metro, minutes: 30, how: "Coaches from Puebla and Oaxaca arrive beside San Lázaro on line 1." }
dishes:
  - { name: tacos al pastor, for: meal, about: "Red marinated pork shaved from a spit, with pineapple, onion and coriander." }
  - { name: chilaquiles, for: meal, about: "Breakfast tortilla chips softened in green or red salsa, with cream and cheese." }
  - { name: pozole, for: meal, about: "Hominy and pork soup that you garnish with radish, lettuce and oregano." }
  - { name: tlacoyos, for: snack, about: "Blue-maize ovals stuffed with beans and topped with cactus." }
  - { name: tamales, for: snack, about: "Steamed maize parcels from morning carts, sometimes eaten in a roll." }
  - { name: pulque, for: drink, about: "Sour, viscous fermented agave sap, often blended with fruit." }
sights:
  - { name: National Museum of Anthropology, aka: [Museo Nacional de Antropología], is: museum, area: Chapultepec, at: [19.4260, -99.1863], fame: 5, minutes: 195, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 09:00-18:00",
      why: "The Sun Stone and Pakal's jade mask", about: "Halls for each of ancient Mexico's cultures surround a courtyard under one concrete umbrella.", tip: "Start with the Mexica and Maya rooms while you are fresh." }
  - { name: Zócalo, aka: [Plaza de la Constitución], is: square, area: Centro Histórico, at: [19.4326, -99.1332], fame: 5, minutes: 30, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "The nation's square and its giant flag", about: "Rallies, concerts and feathered dancers use what was the centre of Tenochtitlan." }
  - { name: Frida Kahlo Museum, aka: [Casa Azul, Museo Frida Kahlo], is: museum, area: Coyoacán, at: [19.3551, -99.1625], fame: 5, minutes: 85, tags: [art, history], setting: mixed, price: 2, hours: "Tu,Th-Su 10:00-18:00; We 11:00-18:00", book: required,
      why: "Her studio, bed and dresses", about: "The blue house where Kahlo was born and died holds more of her life than of her paintings.", tip: "Tickets are sold online only and go weeks ahead." }
  - { name: Palacio de Bellas Artes, is: landmark, area: Alameda, at: [19.4352, -99.1412], fame: 5, minutes: 65, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "The mural Rockefeller wouldn't keep", about: "Rivera's repainted Man at the Crossroads hangs with Orozco and Siqueiros in an art deco opera house." }
  - { name: Chapultepec Castle, aka: [Castillo de Chapultepec], is: castle, area: Chapultepec, at: [19.4204, -99.1819], fame: 5, minutes: 120, tags: [history, views, art], setting: mixed, price: 2, hours: "Tu-Su 09:00-17:00", effort: moderate,
      why: "An emperor's terraces above Reforma", about: "Maximilian's apartments and the national history museum stand at the top of a long ramp." }
  - { name: Templo Mayor, is: ruins, area: Centro Histórico, at: [19.4346, -99.1319], fame: 4, minutes: 105, tags: [history, religion], setting: mixed, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "The Aztecs' chief temple, dug up again", about: "Walkways cross seven layers of pyramid to a museum of offerings and colossal carved goddesses." }
  - { name: Metropolitan Cathedral, aka: [Catedral Metropolitana], is: church, area: Centro Histórico, at: [19.4339, -99.1332], fame: 4, minutes: 35, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-17:30", everyDay: true,
      why: "Gilded altars on a sinking floor", about: "It took 240 years to build, partly with stone from the temples next door." }
  - { name: Xochimilco canals, aka: [Trajineras, Embarcadero Nuevo Nativitas], is: boat, area: Xochimilco, at: [19.2515, -99.0940], fame: 4, minutes: 150, tags: [local-life, music, nature], setting: outdoor, price: 3, hours: "09:00-18:00", kids: great, daylight: true, everyDay: true,
      why: "A floating party with passing mariachis", about: "Boatmen pole painted barges between plant nurseries as cooks paddle alongside.", tip: "The official rate is per boat and per hour, never per person." }
  - { name: Coyoacán plazas, aka: [Jardín Centenario, Plaza Hidalgo], is: square, area: Coyoacán, at: [19.3495, -99.1630], fame: 4, minutes: 50, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Balloons, churros and organ grinders", about: "Two linked gardens lie between a coyote fountain and a sixteenth-century church." }
  - { name: Chapultepec Park, aka: [Bosque de Chapultepec], is: park, area: Chapultepec, at: [19.4225, -99.1845], fame: 4, minutes: 75, tags: [nature, local-life], setting: outdoor, price: 0, hours: "Tu-Su 06:00-18:00", kids: great,
      why: "Pedalos under ancient cypresses", about: "The Aztec rulers' retreat is now the city's Sunday picnic ground." }
  - { name: Basilica of Guadalupe, aka: [Basilica of Our Lady of Guadalupe], is: church, area: La Villa and Tlatelolco, at: [19.4847, -99.1177], fame: 4, minutes: 90, tags: [religion, history], setting: mixed, price: 0, hours: "07:00-20:00", everyDay: true,
      why: "Moving walkways past the Virgin's image", about: "The great shrine of the Americas has an old basilica, a new one and a hill of chapels.", tip: "Millions of pilgrims come in the days around 12 December." }
  - { name: Roma Norte streets, aka: [Plaza Río de Janeiro], is: quarter, area: Roma, at: [19.4205, -99.1605], fame: 4, minutes: 75, tags: [architecture, shopping, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Faded mansions, bookshops and cafés", about: "Follow Colima and Orizaba between two squares with fountains." }
  - { name: Parque México, is: park, area: Condesa, at: [19.4120, -99.1695], fame: 4, minutes: 55, tags: [nature, architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "An art deco park inside a racetrack", about: "The leafy oval of Avenida Ámsterdam still follows the horses' course." }
  - { name: Lucha libre at Arena México, aka: [Arena México], is: show, area: Roma, at: [19.4246, -99.1520], fame: 4, minutes: 135, tags: [sport, local-life], setting: indoor, price: 2, hours: "Tu 19:30-22:00; Fr 20:30-23:00", best: evening, book: advised, kids: great,
      why: "Masked wrestlers and a roaring crowd", about: "Heroes and villains fly off the ropes, with an extra family show late on Sunday afternoons." }
  - { name: Museo Soumaya, is: gallery, area: Polanco, at: [19.4407, -99.2047], fame: 4, minutes: 85, tags: [art, architecture], setting: indoor, price: 0, hours: "10:30-18:30", everyDay: true,
      why: "Rodins inside a silver anvil", about: "Carlos Slim's uneven but enormous collection spirals up six floors." }
  - { name: Angel of Independence, aka: [El Ángel], is: landmark, area: Reforma, at: [19.4270, -99.1677], fame: 4, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The golden emblem on Reforma", about: "Football fans and girls in ball gowns gather at the column of 1910." }
  - { name: Torre Latinoamericana, is: viewpoint, area: Alameda, at: [19.4339, -99.1406], fame: 4, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "10:00-21:00", best: sunset, everyDay: true,
      why: "The endless city from floor 44", about: "The 1956 skyscraper has ridden out every earthquake since." }
  - { name: Ballet Folklórico, is: show, area: Alameda, at: [19.4354, -99.1413], fame: 4, minutes: 110, tags: [music, art], setting: indoor, price: 3, hours: "We,Su 20:15-22:20", best: evening, book: required,
      why: "Regional dances in the opera house", about: "Amalia Hernández's company performs with a full band at Bellas Artes on most Wednesdays and Sundays." }
  - { name: Diego Rivera Mural Museum, aka: [Museo Mural Diego Rivera], is: gallery, area: Alameda, at: [19.4362, -99.1469], fame: 3, minutes: 35, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Four centuries out for a Sunday stroll", about: "One fifteen-metre fresco was moved here from a hotel wrecked in 1985." }
  - { name: Museo Vivo del Muralismo, aka: [Secretaría de Educación Pública murals], is: gallery, area: Centro Histórico, at: [19.4375, -99.1315], fame: 3, minutes: 70, tags: [art, history], setting: mixed, price: 0, hours: "We-Mo 10:00-17:00",
      why: "Three floors of Rivera frescoes", about: "Workers, fiestas and revolutionaries line two courtyards of the education ministry." }
  - { name: Alameda Central, is: park, area: Alameda, at: [19.4357, -99.1440], fame: 3, minutes: 30, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A public park since 1592", about: "Children run through the fountains, under jacarandas that flower in March." }
  - { name: Palacio Postal, aka: [Palacio de Correos], is: landmark, area: Alameda, at: [19.4357, -99.1403], fame: 3, minutes: 20, tags: [architecture], setting: indoor, price: 1, hours: "Mo-Fr 10:00-16:00; Sa 10:00-12:00",
      why: "A post office with a golden staircase", about: "Florentine bronze and Mexican marble fill a hall that still sells stamps." }
  - { name: Calle Madero and House of Tiles, aka: [Casa de los Azulejos], is: quarter, area: Centro Histórico, at: [19.4341, -99.1398], fame: 3, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "A river of people past a tiled palace", about: "The pedestrian approach to the Zócalo starts at a mansion clad in Puebla blue and white." }
  - { name: National Museum of Art, aka: [Museo Nacional de Arte, MUNAL], is: gallery, area: Centro Histórico, at: [19.4363, -99.1394], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30", kids: dull,
      why: "Velasco's valley before the sprawl", about: "Mexican painting from 1550 to 1950 hangs in a lavish former ministry." }
  - { name: Museum of Popular Art, aka: [Museo de Arte Popular], is: museum, area: Alameda, at: [19.4338, -99.1464], fame: 3, minutes: 70, tags: [art, local-life], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Skeletons, piñatas and paper monsters", about: "Crafts from every state crowd an art deco fire station." }
  - { name: San Ildefonso College, aka: [Antiguo Colegio de San Ildefonso], is: gallery, area: Centro Histórico, at: [19.4360, -99.1307], fame: 3, minutes: 60, tags: [art, history], setting: mixed, price: 1, hours: "Tu-Su 11:00-17:30", kids: dull,
      why: "Where the mural movement began", about: "Orozco's savage caricatures cover the arcades of a Jesuit school." }
  - { name: Monument to the Revolution, aka: [Monumento a la Revolución], is: viewpoint, area: Reforma, at: [19.4362, -99.1546], fame: 3, minutes: 60, tags: [views, history, architecture], setting: mixed, price: 1, hours: "12:00-20:00", best: sunset,
      why: "A glass lift into a copper dome", about: "The only finished part of a dictator's parliament became the tomb of his enemies." }
  - { name: Anahuacalli Museum, aka: [Museo Anahuacalli], is: museum, area: Coyoacán, at: [19.3228, -99.1441], fame: 3, minutes: 70, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 11:00-17:30",
      why: "Rivera's temple of black lava", about: "The painter designed it to hold his thousands of pre-Hispanic figures." }
  - { name: Leon Trotsky House Museum, aka: [Museo Casa de León Trotsky], is: museum, area: Coyoacán, at: [19.3577, -99.1595], fame: 3, minutes: 50, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "The study where the ice axe fell", about: "Watchtowers, bullet holes and rabbit hutches remain as they were in 1940." }
  - { name: Coyoacán Market, aka: [Mercado de Coyoacán], is: market, area: Coyoacán, at: [19.3527, -99.1613], fame: 3, minutes: 40, tags: [food, shopping], setting: indoor, price: 0, hours: "09:00-18:00",
      why: "Fruit, costumes and mole pastes", about: "A manageable neighbourhood market three blocks from the blue house." }
  - { name: San Juan Market, aka: [Mercado de San Juan], is: market, area: Alameda, at: [19.4300, -99.1445], fame: 3, minutes: 45, tags: [food], setting: indoor, price: 0, hours: "09:00-17:00", best: morning,
      why: "Grasshoppers and ant eggs for chefs", about: "Stallholders hand out slices of rare fruit and cheese." }
  - { name: La Ciudadela craft market, is: market, area: Alameda, at: [19.4308, -99.1490], fame: 3, minutes: 55, tags: [shopping, art], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "All your presents in one place", about: "Some 350 stalls sell blankets, pottery and beadwork at fair prices." }
  - { name: Vasconcelos Library, aka: [Biblioteca Vasconcelos], is: landmark, area: Alameda, at: [19.4475, -99.1508], fame: 3, minutes: 40, tags: [architecture], setting: indoor, price: 0, hours: "08:30-19:30",
      why: "Bookshelves hanging in mid-air", about: "Steel stacks and glass walkways surround a suspended whale skeleton." }
  - { name: Casa Luis Barragán, aka: [Luis Barragán House and Studio], is: museum, area: Chapultepec, at: [19.4110, -99.1924], fame: 3, minutes: 65, tags: [architecture, art], setting: indoor, price: 3, hours: "Mo-Fr 11:00-17:00; Sa 11:00-14:00", book: required, kids: no,
      why: "Pink walls and carefully rationed light", about: "The architect's own house of 1948 admits a few visitors at a time." }
  - { name: Ciudad Universitaria, aka: [UNAM Central Library], is: landmark, area: San Ángel, at: [19.3333, -99.1873], fame: 3, minutes: 65, tags: [architecture, art], setting: outdoor, price: 0, hours: "07:00-19:00", daylight: true,
      why: "A library wrapped in stone mosaic", about: "Juan O'Gorman's history of Mexico faces the lawns of a 1950s campus." }
  - { name: Bazaar Sábado, aka: [Plaza San Jacinto], is: market, area: San Ángel, at: [19.3447, -99.1922], fame: 3, minutes: 85, tags: [shopping, art], setting: mixed, price: 0, hours: "Sa 10:00-18:00",
      why: "Saturday's fine crafts and easels", about: "Designers fill an old mansion while painters take over the squares outside." }
  - { name: Rivera and Kahlo Studio House, aka: [Museo Casa Estudio Diego Rivera y Frida Kahlo], is: museum, area: San Ángel, at: [19.3494, -99.1975], fame: 3, minutes: 45, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:30",
      why: "His house, hers, and a bridge between", about: "Two functionalist boxes stand behind a cactus fence." }
  - { name: Museum of Modern Art, aka: [Museo de Arte Moderno], is: gallery, area: Chapultepec, at: [19.4230, -99.1797], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:15-17:45",
      why: "Home of The Two Fridas", about: "Round glass pavilions also show Remedios Varo and Leonora Carrington." }
  - { name: Plaza Garibaldi, is: nightlife, area: Centro Histórico, at: [19.4408, -99.1392], fame: 3, minutes: 70, tags: [music, nightlife], setting: mixed, price: 2, hours: "18:00-01:00", best: evening, kids: no,
      why: "Mariachis for hire by the song", about: "Bands wait in the square and play between the tables of Salón Tenampa.", tip: "Arrive and leave by taxi, because the streets around are unsafe at night." }
  - { name: Plaza of the Three Cultures, aka: [Tlatelolco, Plaza de las Tres Culturas], is: ruins, area: La Villa and Tlatelolco, at: [19.4512, -99.1372], fame: 3, minutes: 55, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "The Aztecs' last stand, and 1968", about: "Temple platforms and a friars' church adjoin the square where troops shot student protesters." }
  - { name: Papalote Children's Museum, aka: [Papalote Museo del Niño], is: museum, area: Chapultepec, at: [19.4113, -99.1948], fame: 3, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: great,
      why: "Giant bubbles and things to climb", about: "Everything is meant to be touched, and little depends on reading Spanish." }
  - { name: Jamaica Market, aka: [Mercado Jamaica], is: market, area: Centro Histórico, at: [19.4085, -99.1240], fame: 3, minutes: 60, tags: [local-life, food], setting: indoor, price: 0, hours: "07:00-18:00", best: morning, everyDay: true,
      why: "Flowers by the lorry load", about: "The wholesale aisles turn orange with marigolds in late October." }
  - { name: Museo Jumex, is: gallery, area: Polanco, at: [19.4400, -99.2033], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "A juice fortune's contemporary art", about: "Changing exhibitions occupy David Chipperfield's saw-roofed travertine block." }
  - { name: Parque Lincoln and Masaryk, is: quarter, area: Polanco, at: [19.4300, -99.1965], fame: 3, minutes: 55, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Model boats and expensive windows", about: "Pavement restaurants fill the blocks between the park and the smartest avenue in town." }
  - { name: Álvaro Obregón bars, is: nightlife, area: Roma, at: [19.4180, -99.1595], fame: 3, minutes: 90, tags: [nightlife], setting: indoor, price: 2, hours: "18:00-01:00", best: evening, kids: no,
      why: "Mezcal and serious cocktails", about: "Licorería Limantour is the best known of many along Roma's main avenue." }
  - { name: Museo Tamayo, is: gallery, area: Chapultepec, at: [19.4257, -99.1817], fame: 2, minutes: 55, tags: [art, architecture], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "New art in stepped concrete", about: "The painter Rufino Tamayo founded it for work from beyond Mexico." }
  - { name: Memory and Tolerance Museum, aka: [Museo Memoria y Tolerancia], is: museum, area: Alameda, at: [19.4343, -99.1444], fame: 2, minutes: 110, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: no,
      why: "A sober account of modern genocide", about: "Rooms on the Holocaust, Rwanda and Guatemala lead to Mexico's own injustices." }
  - { name: Franz Mayer Museum, aka: [Museo Franz Mayer], is: museum, area: Alameda, at: [19.4372, -99.1433], fame: 2, minutes: 65, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Silver, Talavera and a calm cloister", about: "A financier's decorative arts are arranged in a former hospital." }
  - { name: Museo Kaluz, is: gallery, area: Alameda, at: [19.4376, -99.1462], fame: 2, minutes: 60, tags: [art, views], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "Mexican landscapes, open on Mondays", about: "A baroque hospice has gained galleries and a roof café above the Alameda." }
  - { name: Gran Hotel lobby, aka: [Gran Hotel Ciudad de México], is: landmark, area: Centro Histórico, at: [19.4321, -99.1347], fame: 2, minutes: 15, tags: [architecture], setting: indoor, price: 0, hours: "10:00-18:00",
      why: "A stained-glass sky and cage lifts", about: "The art nouveau atrium was a department store; at busy times only diners are let in." }
  - { name: Plaza de Santo Domingo, is: square, area: Centro Histórico, at: [19.4378, -99.1338], fame: 2, minutes: 25, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Hand presses under the arcade", about: "Printers and letter writers work opposite the palace of the Inquisition." }
  - { name: Museo del Estanquillo, is: museum, area: Centro Histórico, at: [19.4333, -99.1363], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00",
      why: "A writer's cartoons, toys and photos", about: "Carlos Monsiváis's hoard of popular culture is shown above an old jeweller's." }
  - { name: Kiosco Morisco, aka: [Santa María la Ribera], is: square, area: Alameda, at: [19.4495, -99.1570], fame: 2, minutes: 30, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A Moorish bandstand in cast iron", about: "Mexico's pavilion from the 1884 New Orleans fair now hosts dance classes." }
  - { name: Geology Museum, aka: [Museo de Geología], is: museum, area: Alameda, at: [19.4500, -99.1585], fame: 2, minutes: 40, tags: [science, architecture], setting: indoor, price: 1, hours: "We-Su 10:00-17:00", kids: great,
      why: "A mammoth among Edwardian cabinets", about: "Meteorites and minerals lie beyond a curling iron staircase." }
  - { name: El Carmen Museum, aka: [Museo de El Carmen], is: museum, area: San Ángel, at: [19.3450, -99.1893], fame: 2, minutes: 50, tags: [history, religion], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "Tiled domes, with mummies below", about: "A Carmelite college of 1615 keeps its cells, paintings and crypt." }
  - { name: MUAC, aka: [Museo Universitario Arte Contemporáneo], is: gallery, area: San Ángel, at: [19.3147, -99.1853], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "We-Su 11:00-18:00; Dec 18-Jan 5 off", kids: dull,
      why: "Mexican art since the 1950s", about: "The university's slanting glass museum stands on an old lava field." }
  - { name: Avenida Francisco Sosa, is: quarter, area: Coyoacán, at: [19.3490, -99.1700], fame: 2, minutes: 45, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Ochre walls and root-heaved pavements", about: "One of the oldest streets in the Americas passes the little chapel of Santa Catarina." }
  - { name: Viveros de Coyoacán, is: park, area: Coyoacán, at: [19.3535, -99.1720], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "06:00-17:30",
      why: "The nursery for the city's trees", about: "Runners and bold squirrels share long shaded avenues." }
  - { name: Cineteca Nacional, is: show, area: Coyoacán, at: [19.3607, -99.1645], fame: 2, minutes: 130, tags: [art, local-life], setting: indoor, price: 1, hours: "14:00-23:00", best: evening,
      why: "Cheap art films in their own language", about: "The national archive has ten screens, and a lawn for free open-air showings." }
  - { name: Chapultepec Zoo, is: zoo, area: Chapultepec, at: [19.4235, -99.1895], fame: 2, minutes: 110, tags: [animals], setting: outdoor, price: 0, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Axolotls, jaguars and Mexican wolves", about: "The century-old city zoo is free, and very crowded at weekends." }
  - { name: Inbursa Aquarium, aka: [Acuario Inbursa], is: aquarium, area: Polanco, at: [19.4400, -99.2053], fame: 2, minutes: 80, tags: [animals], setting: indoor, price: 2, hours: "10:00-18:00", kids: great,
      why: "Sharks four floors underground", about: "The route climbs from the seabed to jellyfish and penguins." }
  - { name: Medellín Market, aka: [Mercado Medellín], is: market, area: Roma, at: [19.4103, -99.1635], fame: 2, minutes: 35, tags: [food, local-life], setting: indoor, price: 0, hours: "08:30-17:30", best: morning,
      why: "Cuban ice cream and Colombian coffee", about: "Roma's everyday market supplies the city's other Latin Americans." }
eateries:
  - { name: El Cardenal, area: Centro Histórico, at: [19.4337, -99.1353], cuisine: [mexican], price: 2, serves: [breakfast, lunch], hours: "08:00-18:30", why: "Hot chocolate and conchas with cream" }
  - { name: Café de Tacuba, area: Centro Histórico, at: [19.4357, -99.1375], cuisine: [mexican], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", why: "Enchiladas in tiled rooms since 1912" }
  - { name: Azul Histórico, area: Centro Histórico, at: [19.4327, -99.1363], cuisine: [mexican], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-22:30", book: advised, why: "Regional moles under laurel trees" }
  - { name: Los Cocuyos, area: Centro Histórico, at: [19.4303, -99.1388], cuisine: [tacos], price: 1, serves: [lunch, dinner], hours: "10:00-02:00", why: "Suadero from a bubbling cauldron" }
  - { name: Churrería El Moro, area: Alameda, at: [19.4310, -99.1413], cuisine: [desserts], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:00-23:00", kids: great, why: "Coils of churros since 1935" }
  - { name: El Huequito, area: Alameda, at: [19.4308, -99.1428], cuisine: [tacos], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Rolled pastor tacos on the pavement" }
  - { name: La Ópera, area: Centro Histórico, at: [19.4346, -99.1390], cuisine: [mexican], price: 2, serves: [lunch, dinner, drinks], hours: "Mo-Sa 13:00-23:00; Su 13:00-18:00", why: "A cantina with Villa's bullet hole" }
  - { name: Contramar, area: Roma, at: [19.4196, -99.1672], cuisine: [seafood], price: 3, serves: [lunch], hours: "12:00-18:30", book: advised, why: "Tuna tostadas and two-colour fish" }
  - { name: Rosetta, area: Roma, at: [19.4198, -99.1598], cuisine: [mexican, italian], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 13:00-17:00,18:30-22:30", book: required, kids: dull, why: "Elena Reygadas's town-house kitchen" }
  - { name: Panadería Rosetta, area: Roma, at: [19.4198, -99.1605], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "07:30-21:00", why: "The guava roll that people queue for" }
  - { name: Taquería Orinoco, area: Roma, at: [19.4178, -99.1645], cuisine: [tacos], price: 1, serves: [lunch, dinner], hours: "13:00-02:00", kids: great, why: "Monterrey-style chicharrón tacos" }
  - { name: Por Siempre Vegana, area: Roma, at: [19.4125, -99.1650], cuisine: [tacos, vegan], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 13:00-22:00", why: "Street tacos with no meat at all" }
  - { name: El Tizoncito, area: Condesa, at: [19.4113, -99.1745], cuisine: [tacos], price: 1, serves: [lunch, dinner], hours: "12:00-24:00", why: "It claims to have invented al pastor" }
  - { name: Lardo, area: Condesa, at: [19.4178, -99.1750], cuisine: [mediterranean], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 08:00-22:30; Su 08:00-17:00", why: "A copper counter near the park" }
  - { name: La Casa de Toño, area: Reforma, at: [19.4248, -99.1650], cuisine: [mexican], price: 1, serves: [lunch, dinner], hours: "09:00-23:00", kids: great, why: "Pozole served at astonishing speed" }
  - { name: Pujol, area: Polanco, at: [19.4323, -99.1948], cuisine: [mexican, fine-dining], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 13:30-22:00", book: required, kids: no, why: "A mole that has been fed for years" }
  - { name: El Turix, area: Polanco, at: [19.4305, -99.1985], cuisine: [yucatecan], price: 1, serves: [lunch, dinner], hours: "12:00-21:00", why: "Cochinita pibil and nothing else" }
  - { name: El Bajío Polanco, area: Polanco, at: [19.4280, -99.1965], cuisine: [mexican], price: 2, serves: [breakfast, lunch, dinner], hours: "Mo-Sa 08:00-22:00; Su 09:00-19:00", why: "Carnitas and plantain empanadas" }
  - { name: Tostadas Coyoacán, area: Coyoacán, at: [19.3526, -99.1615], cuisine: [mexican], price: 1, serves: [lunch], hours: "11:00-18:00", why: "Heaped tostadas inside the market" }
  - { name: Los Danzantes, area: Coyoacán, at: [19.3490, -99.1638], cuisine: [oaxacan], price: 3, serves: [lunch, dinner], hours: "12:30-22:30", why: "Hoja santa and house mezcal" }
  - { name: San Ángel Inn, area: San Ángel, at: [19.3497, -99.1982], cuisine: [mexican], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 13:00-23:00; Su 13:00-21:00", book: advised, why: "Margaritas in a hacienda courtyard" }
dayTrips:
  - { name: Teotihuacan, at: [19.6925, -98.8438], by: bus, minutes: 95, around: taxi, how: "Buses marked Pirámides leave Terminal del Norte often; go early, as there is no shade.", about: "A planned city that was already a ruin when the Aztecs named it.",
      sights: [
        { name: Pyramids of the Sun and Moon, aka: [Pyramid of the Sun, Teotihuacan], is: ruins, at: [19.6925, -98.8450], fame: 5, minutes: 150, tags: [history, architecture], setting: outdoor, price: 2, hours: "08:00-17:00", everyDay: true, effort: moderate, kids: great, why: "Two giants on the Avenue of the Dead", about: "The main street of a city of 100,000 runs past painted palaces to the Moon's plaza." },
        { name: Temple of the Feathered Serpent, is: ruins, at: [19.6818, -98.8465], fame: 4, minutes: 40, tags: [history, art], setting: outdoor, price: 0, hours: "08:00-17:00", everyDay: true, why: "Rows of fanged stone heads", about: "The site's best carving hides behind a later platform, on the same ticket." } ],
      eateries: [ { name: La Gruta, at: [19.6890, -98.8385], cuisine: [mexican], price: 3, serves: [lunch], hours: "11:00-18:00", book: advised, why: "Lunch inside a volcanic cave" } ] }
  - { name: Puebla and Cholula, at: [19.0430, -98.1980], by: bus, minutes: 170, around: taxi, how: "Coaches leave TAPO every half hour for Puebla's CAPU terminal; take a taxi from there.", about: "A tiled baroque city and a buried pyramid, in sight of Popocatépetl.",
      sights: [
        { name: Puebla Zócalo and cathedral, is: quarter, at: [19.0433, -98.1982], fame: 4, minutes: 70, tags: [architecture, history], setting: mixed, price: 0, hours: "24/7", why: "Talavera house fronts and tall towers", about: "The arcaded square is the start of a grid of sweet shops and potteries." },
        { name: Rosary Chapel, aka: [Capilla del Rosario], is: church, at: [19.0468, -98.1975], fame: 3, minutes: 30, tags: [art, religion], setting: indoor, price: 0, hours: "Tu-Sa 10:00-12:00,16:00-18:00", why: "Gold leaf on every surface", about: "A side chapel of Santo Domingo, finished in 1690." },
        { name: Great Pyramid of Cholula, is: ruins, at: [19.0578, -98.3020], fame: 3, minutes: 85, tags: [history, views], setting: outdoor, price: 1, hours: "Tu-Sa 10:00-17:00", effort: moderate, why: "A pyramid so big it passes for a hill", about: "A yellow church stands on top, above excavated courts." } ],
      eateries: [ { name: El Mural de los Poblanos, at: [19.0418, -98.1998], cuisine: [mexican], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Mole poblano in its home town" } ] }
  - { name: Tepoztlán, at: [18.9853, -99.0997], by: bus, minutes: 115, around: taxi, how: "Coaches leave the southern terminal at Tasqueña.", about: "A warm market town below sheer cliffs.",
      sights: [
        { name: El Tepozteco, is: hike, at: [18.9945, -99.1005], fame: 3, minutes: 150, tags: [views, history], setting: outdoor, price: 1, hours: "We-Su 09:00-16:00", effort: hard, why: "A cliff-top shrine to the god of pulque", about: "Rough stone steps climb some 400 metres through forest." },
        { name: Tepoztlán market, is: market, at: [18.9855, -99.0995], fame: 2, minutes: 65, tags: [food, local-life], setting: mixed, price: 0, hours: "09:00-17:00", why: "Itacates and odd-flavoured ices", about: "Food and craft stalls spread around the Dominican convent, most thickly on Sundays." } ] }
