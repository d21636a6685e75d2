name: Venice
aka: [Venezia, Venedig, Venise, Venecia]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [45.4358, 12.3360]
categories: [city]
tagline: A city with water for streets
expect: >-
  Venice has no cars, about 400 stepped bridges and lanes in which everyone gets lost.
  The strip between the Rialto and St Mark's is packed by day, but the outer districts are quiet and the evenings belong to those who stay.
  It is expensive and awkward with luggage or a pushchair. High tides can wet St Mark's Square in autumn and winter.
  On busy spring and summer dates all visitors must register online, and day trippers pay a fee.
highlights:
  - The length of the Grand Canal by water bus
  - Gold mosaics in St Mark's
  - Cicchetti and a small glass beside a Cannaregio canal
  - Tintoretto's ceilings at San Rocco
  - Crossing the lagoon to Burano
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [7, 9, 13, 17, 22, 26, 28, 28, 24, 18, 12, 8]
  lowC: [0, 1, 5, 9, 14, 17, 19, 19, 15, 11, 6, 1]
  rainDays: [6, 5, 6, 8, 8, 8, 5, 6, 6, 7, 8, 6]
transport:
  mode: ferry
  kmh: 10
  accessMinutes: 15
  advice: >-
    Walking is usually quickest, though the Grand Canal has only four bridges. A single ride on the vaporetto, the water bus,
    is dear, so buy a pass for one or more days and touch it on the reader before boarding.
    Boats for Murano and Burano leave from Fondamente Nove. Water taxis cost many times more.
  links:
    - [San Marco, Dorsoduro, walk, 16]
    - [San Marco, San Polo, walk, 10]
    - [Cannaregio, San Polo, walk, 15]
    - [Castello, Dorsoduro, ferry, 30]
    - [San Giorgio, San Marco, ferry, 20]
    - [San Giorgio, Castello, ferry, 25]
    - [San Giorgio, Dorsoduro, ferry, 25]
    - [San Giorgio, San Polo, ferry, 35]
    - [San Giorgio, Cannaregio, ferry, 45]
    - [San Giorgio, Giudecca, ferry, 15]
    - [San Giorgio, Murano, ferry, 60]
    - [San Giorgio, Lido, ferry, 45]
    - [Giudecca, San Marco, ferry, 25]
    - [Giudecca, Castello, ferry, 30]
    - [Giudecca, Dorsoduro, ferry, 20]
    - [Giudecca, San Polo, ferry, 35]
    - [Giudecca, Cannaregio, ferry, 45]
    - [Giudecca, Murano, ferry, 65]
    - [Giudecca, Lido, ferry, 50]
    - [Murano, San Marco, ferry, 40]
    - [Murano, Castello, ferry, 35]
    - [Murano, Cannaregio, ferry, 30]
    - [Murano, San Polo, ferry, 45]
    - [Murano, Dorsoduro, ferry, 55]
    - [Murano, Lido, ferry, 60]
    - [Lido, San Marco, ferry, 40]
    - [Lido, Castello, ferry, 35]
    - [Lido, Dorsoduro, ferry, 45]
    - [Lido, San Polo, ferry, 55]
    - [Lido, Cannaregio, ferry, 55]
areas:
  - { name: San Marco, at: [45.4342, 12.3365], stay: true,
      about: "The ceremonial centre, with the grand hotels and the thickest crowds." }
  - { name: San Polo, aka: [Rialto, Santa Croce], at: [45.4382, 12.3305], stay: true,
      about: "The market and the dense lanes inside the upper bend of the Grand Canal." }
  - { name: Dorsoduro, at: [45.4315, 12.3265], stay: true,
      about: "Galleries, students and a sunny southern quay." }
  - { name: Cannaregio, at: [45.4440, 12.3305], stay: true,
      about: "Long straight canals where many Venetians still live, near the station." }
  - { name: Castello, at: [45.4360, 12.3470], stay: true,
      about: "The eastern tail of the city, growing plainer and calmer past the shipyard." }
  - { name: San Giorgio, at: [45.4290, 12.3435],
      about: "A monastery island across the water from the Doge's Palace." }
  - { name: Giudecca, at: [45.4253, 12.3300],
      about: "A strip of former factories and boatyards with one long waterfront." }
  - { name: Murano, at: [45.4560, 12.3540],
      about: "The islands to which the glass furnaces were banished in 1291." }
  - { name: Lido, aka: [Lido di Venezia], at: [45.4140, 12.3730],
      about: "The sandbar between lagoon and sea, with villas, beach huts and cars." }
hubs:
  - { name: Marco Polo Airport, aka: [Venice Marco Polo Airport, Tessera], is: airport, code: VCE, at: [45.5046, 12.3397], by: ferry, minutes: 85,
      how: "Alilaguna boats run to Rialto and San Marco. The bus to Piazzale Roma takes 25 minutes, and you continue by vaporetto." }
  - { name: Treviso Airport, is: airport, code: TSF, at: [45.6553, 12.2040], by: bus, minutes: 100,
      how: "Coaches meet flights and run to Piazzale Roma, where the road ends." }
  - { name: Santa Lucia station, aka: [Venezia Santa Lucia], is: station, at: [45.4410, 12.3212], by: ferry, minutes: 30,
      how: "Vaporetto lines 1 and 2 leave from the foot of the steps. Do not get off the train at Mestre." }
  - { name: Piazzale Roma, is: coach, at: [45.4380, 12.3185], by: ferry, minutes: 35,
      how: "Take line 1 or 2 down the Grand Canal. Long-distance coaches stop at Tronchetto, a People Mover ride away." }
dishes:
  - { name: cicchetti, for: snack, about: "Bar snacks on bread or sticks, eaten standing with a small glass of wine." }
  - { name: baccalà mantecato, for: snack, about: "Dried cod whipped with oil and spread on grilled polenta." }
  - { name: sarde in saor, for: meal, about: "Fried sardines left to marinate with sweet-sour onions, raisins and pine nuts." }
  - { name: bigoli in salsa, for: meal, about: "Thick spaghetti in a sauce of melted anchovy and onion." }
  - { name: cuttlefish in its ink, for: meal, about: "A jet-black stew served with polenta or stirred through pasta." }
  - { name: fegato alla veneziana, for: meal, about: "Strips of calf's liver cooked with as much onion." }
  - { name: a Select spritz, for: drink, about: "The local red bitter with prosecco, soda and a green olive." }
sights:
  - { name: St Mark's Basilica, aka: [Basilica di San Marco], is: church, area: San Marco, at: [45.4345, 12.3394], fame: 5, minutes: 75, tags: [architecture, art, religion], setting: indoor, price: 2, hours: "Mo-Sa 09:30-17:00; Su 14:00-17:00; Jan 1,Apr 25,Aug 15,Dec 25 14:00-17:00", book: required,
      why: "Five domes lined with gold mosaic", about: "The doges' chapel is Byzantine in plan and dressed in marble looted from Constantinople.", tip: "Add the museum for the bronze horses and the balcony. Cover shoulders and knees." }
  - { name: Doge's Palace, aka: [Palazzo Ducale], is: palace, area: San Marco, at: [45.4335, 12.3404], fame: 5, minutes: 140, tags: [history, art, architecture], setting: indoor, price: 3, hours: "09:00-18:00; Apr-Oct 09:00-19:00; Jan 1,Dec 25 11:00-18:00", best: morning, effort: moderate, book: advised,
      why: "Council halls, armoury and prisons", about: "The republic was governed from these painted rooms, and the route crosses the Bridge of Sighs to the cells.", tip: "The ticket also covers the Correr Museum." }
  - { name: St Mark's Square, aka: [Piazza San Marco], is: square, area: San Marco, at: [45.4341, 12.3383], fame: 5, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "The only piazza in Venice", about: "Arcades, a zodiac clock and rival café orchestras, on the lowest ground in the city." }
  - { name: Grand Canal by vaporetto, aka: [Grand Canal, Canal Grande], is: boat, area: Cannaregio, at: [45.4406, 12.3222], fame: 5, minutes: 55, tags: [views, architecture], setting: mixed, price: 1, hours: "07:00-22:00", kids: great,
      why: "Two miles of palaces by water bus", about: "Line 1 zigzags from the railway station to San Marco, stopping on both banks.", tip: "Board one stop earlier, at Piazzale Roma, for a chance of an outside seat." }
  - { name: Rialto Bridge, aka: [Ponte di Rialto], is: landmark, area: San Polo, at: [45.4380, 12.3359], fame: 5, minutes: 25, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "One stone arch with shops on its back", about: "Completed in 1591, it was the only way to walk across the Grand Canal until 1854." }
  - { name: Gondola ride, aka: [Gondola], is: boat, area: San Marco, at: [45.4343, 12.3366], fame: 4, minutes: 40, tags: [views, local-life], setting: outdoor, price: 4, hours: "09:30-19:00", kids: great,
      why: "The back canals at oar speed", about: "Half an hour for up to five people, from Bacino Orseolo or any other marked station.", tip: "The city fixes the price for each boat, which rises after 19:00. Bring cash." }
  - { name: Gallerie dell'Accademia, aka: [Accademia], is: gallery, area: Dorsoduro, at: [45.4314, 12.3283], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 09:00-19:00; Jan 1,Dec 25 off", kids: dull,
      why: "Five centuries of Venetian painting", about: "Bellini's Madonnas, Giorgione's Tempest and the feast that brought Veronese before the Inquisition." }
  - { name: Peggy Guggenheim Collection, is: gallery, area: Dorsoduro, at: [45.4307, 12.3315], fame: 4, minutes: 90, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00; Dec 25 off", book: advised,
      why: "Pollock and Ernst in her own house", about: "An unfinished one-storey palace with a sculpture garden and a terrace on the Grand Canal." }
  - { name: St Mark's Campanile, aka: [Campanile di San Marco], is: viewpoint, area: San Marco, at: [45.4340, 12.3390], fame: 4, minutes: 40, tags: [views], setting: mixed, price: 2, hours: "09:30-17:30; Apr-Oct 09:30-20:45; Jan 7-Jan 31 off", kids: great, book: advised,
      why: "A lift to the top of the city", about: "The bell tower collapsed in 1902 and was rebuilt as it was, 99 metres high." }
  - { name: Rialto Market, aka: [Mercato di Rialto, Pescheria], is: market, area: San Polo, at: [45.4396, 12.3343], fame: 4, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Sa 07:30-13:00; Jan 1,Jan 6,Apr 25,May 1,Aug 15,Dec 25,Dec 26 off", best: morning, kids: great,
      why: "Lagoon crabs and island artichokes", about: "Fish is sold under a Gothic-style loggia, on a site used for trade since 1097." }
  - { name: Frari Basilica, aka: [Santa Maria Gloriosa dei Frari, I Frari], is: church, area: San Polo, at: [45.4369, 12.3267], fame: 4, minutes: 50, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-18:00; Su 13:00-18:00; Jan 1,Aug 15,Dec 25 off",
      why: "Titian's Assumption over the altar", about: "A huge brick church that also holds a Bellini triptych and the pyramid containing Canova's heart." }
  - { name: Scuola Grande di San Rocco, is: gallery, area: San Polo, at: [45.4366, 12.3253], fame: 4, minutes: 60, tags: [art, history], setting: indoor, price: 2, hours: "09:30-17:30; Jan 1,Dec 25 off", kids: dull,
      why: "Twenty years of Tintoretto", about: "He covered the walls and ceilings of this charitable brotherhood with some sixty canvases.", tip: "Borrow a mirror upstairs to spare your neck." }
  - { name: Santa Maria della Salute, aka: [La Salute], is: church, area: Dorsoduro, at: [45.4308, 12.3347], fame: 4, minutes: 35, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:30-12:00,15:00-17:30; Su 15:00-17:30",
      why: "The white dome at the canal's mouth", about: "Longhena's octagon gives thanks for the end of the plague of 1630." }
  - { name: Bridge of Sighs, aka: [Ponte dei Sospiri, Riva degli Schiavoni], is: landmark, area: San Marco, at: [45.4337, 12.3410], fame: 4, minutes: 15, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "The covered way from court to cell", about: "It is seen from the Ponte della Paglia, where the main waterfront promenade begins." }
  - { name: San Giorgio Maggiore, aka: [Church of San Giorgio Maggiore], is: church, area: San Giorgio, at: [45.4295, 12.3430], fame: 4, minutes: 55, tags: [architecture, views, art], setting: mixed, price: 1, hours: "09:00-18:00; Su 14:00-18:00",
      why: "Palladio, and Venice seen whole", about: "A white temple front with two late Tintorettos inside and a bell tower facing St Mark's.", tip: "Check that the tower lift is in service before crossing." }
  - { name: Murano glass workshops, aka: [Murano, Fondamenta dei Vetrai], is: quarter, area: Murano, at: [45.4535, 12.3515], fame: 4, minutes: 80, tags: [shopping, art], setting: mixed, price: 1, hours: "10:00-16:30; Jan 1,Dec 25 off", kids: great,
      why: "See a horse pulled from molten glass", about: "Furnaces and showrooms line the first canal, and several give short demonstrations.", tip: "A free boat trip from a hotel comes with a hard sell." }
  - { name: Accademia Bridge, aka: [Ponte dell'Accademia], is: viewpoint, area: Dorsoduro, at: [45.4317, 12.3289], fame: 3, minutes: 15, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The view down to the Salute", about: "A wooden arch put up as a stopgap in 1933." }
  - { name: Venetian Ghetto, aka: [Ghetto di Venezia, Jewish Ghetto, Campo del Ghetto Nuovo], is: quarter, area: Cannaregio, at: [45.4453, 12.3265], fame: 3, minutes: 45, tags: [history, religion], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The island that gave us the word", about: "Jews were locked in here each night from 1516, so they built upwards and hid synagogues on top floors." }
  - { name: La Fenice, aka: [Teatro La Fenice], is: landmark, area: San Marco, at: [45.4337, 12.3338], fame: 3, minutes: 45, tags: [music, architecture], setting: indoor, price: 2, hours: "09:30-17:00; Jan 1,Dec 25 off",
      why: "The opera house that burnt down twice", about: "An audio tour of the theatre where La traviata opened includes the royal box.", tip: "Rehearsals and matinées shorten the visiting hours." }
  - { name: Ca' Rezzonico, is: palace, area: Dorsoduro, at: [45.4335, 12.3265], fame: 3, minutes: 85, tags: [art, history], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00; Jan 1,Dec 25 off",
      why: "Inside a Grand Canal palace", about: "Tiepolo ceilings, Murano chandeliers and two Canalettos recall the republic's last century." }
  - { name: Santi Giovanni e Paolo, aka: [San Zanipolo], is: church, area: Castello, at: [45.4392, 12.3418], fame: 3, minutes: 40, tags: [history, art, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-18:00; Su 12:00-18:00",
      why: "The burial place of 25 doges", about: "The Dominicans' Gothic church, with Verrocchio's scowling horseman outside." }
  - { name: Libreria Acqua Alta, is: shop, area: Castello, at: [45.4380, 12.3423], fame: 3, minutes: 25, tags: [shopping], setting: indoor, price: 0, hours: "09:00-19:00; Jan 1,Dec 25 off", kids: great,
      why: "Books kept in bathtubs and a gondola", about: "A cramped second-hand shop with cats and a staircase of ruined encyclopedias." }
  - { name: Scala Contarini del Bovolo, aka: [Palazzo Contarini del Bovolo], is: viewpoint, area: San Marco, at: [45.4348, 12.3345], fame: 3, minutes: 30, tags: [architecture, views], setting: mixed, price: 1, hours: "10:00-17:30; Jan 1,Dec 25 off", effort: moderate,
      why: "A snail-shell stair in a dead end", about: "An arcaded spiral of 1499 climbs to a belvedere among the chimneys." }
  - { name: Correr Museum, aka: [Museo Correr], is: museum, area: San Marco, at: [45.4337, 12.3372], fame: 3, minutes: 85, tags: [history, art], setting: indoor, price: 3, hours: "10:00-17:00; Jan 1,Dec 25 11:00-17:00", kids: dull,
      why: "Globes, galleys and platform shoes", about: "The city's history runs along one side of the square, ending in Sansovino's library." }
  - { name: Fondamenta della Misericordia, aka: [Fondamenta dei Ormesini], is: nightlife, area: Cannaregio, at: [45.4443, 12.3320], fame: 3, minutes: 80, tags: [nightlife, food, local-life], setting: mixed, price: 1, hours: "18:00-24:00", best: evening, kids: dull,
      why: "Wine bars along one long canal", about: "People carry their glasses out to the water's edge and to moored boats." }
  - { name: Campo Santa Margherita, is: nightlife, area: Dorsoduro, at: [45.4343, 12.3235], fame: 3, minutes: 60, tags: [nightlife, local-life], setting: outdoor, price: 1, hours: "17:00-01:00", best: evening,
      why: "A cheap spritz with the students", about: "A long, irregular square that stays awake after the rest of town has gone to bed." }
  - { name: Zattere, aka: [Fondamenta delle Zattere, Squero di San Trovaso], is: viewpoint, area: Dorsoduro, at: [45.4295, 12.3260], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "An evening walk past a gondola yard", about: "The broad quay where timber rafts once landed, with the San Trovaso boatyard just up a side canal." }
  - { name: Murano Glass Museum, aka: [Museo del Vetro], is: museum, area: Murano, at: [45.4566, 12.3568], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 2, hours: "10:00-17:00; Jan 1,Dec 25 off",
      why: "Seven centuries of goblets and beads", about: "A bishop's palace traces the craft from Roman flasks to modern design." }
  - { name: Santi Maria e Donato, aka: [Church of Santa Maria e San Donato], is: church, area: Murano, at: [45.4575, 12.3571], fame: 2, minutes: 25, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 12:30-17:00",
      why: "A floor of 1140 and a dragon's bones", about: "Peacocks and griffins cover the undulating pavement below a gold apse." }
  - { name: Santa Maria dei Miracoli, is: church, area: Cannaregio, at: [45.4395, 12.3392], fame: 2, minutes: 20, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:30-13:30,14:30-17:00; Jan 1,Aug 15,Dec 25 off",
      why: "A small church wrapped in marble", about: "Pietro Lombardo built it in the 1480s with one wall standing in a canal." }
  - { name: Scuola di San Giorgio degli Schiavoni, aka: [Scuola Dalmata], is: gallery, area: Castello, at: [45.4363, 12.3461], fame: 2, minutes: 30, tags: [art], setting: indoor, price: 1, hours: "We-Mo 10:00-17:30; Jan 1,Dec 25 off",
      why: "Carpaccio's dragon and little white dog", about: "One dim room, still hung with the stories painted for Dalmatian sailors around 1505." }
  - { name: Madonna dell'Orto, is: church, area: Cannaregio, at: [45.4464, 12.3325], fame: 2, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:30-16:30; Jan 1,Dec 25 off",
      why: "Tintoretto's parish church and grave", about: "His Last Judgement rises fourteen metres beside the altar." }
  - { name: San Zaccaria, is: church, area: Castello, at: [45.4347, 12.3433], fame: 2, minutes: 30, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-12:00,16:00-18:00; Su 16:00-18:00",
      why: "A late Bellini and a flooded crypt", about: "The church of a convent for noblemen's daughters, where early doges lie in standing water." }
  - { name: Arsenale gate and Via Garibaldi, aka: [Venetian Arsenal, Via Garibaldi], is: quarter, area: Castello, at: [45.4347, 12.3499], fame: 3, minutes: 55, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Stone lions and washing lines", about: "The entrance to the republic's shipyard leads on to the streets where its workers lived." }
  - { name: Giardini and Sant'Elena, aka: [Giardini della Biennale, Giardini Pubblici], is: park, area: Castello, at: [45.4293, 12.3570], fame: 2, minutes: 55, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-20:00", kids: great,
      why: "Pines, swings and room to run", about: "Napoleon's public gardens border the Biennale pavilions, which open by ticket from May to November." }
  - { name: Natural History Museum, aka: [Museo di Storia Naturale, Fondaco dei Turchi], is: museum, area: San Polo, at: [45.4419, 12.3286], fame: 2, minutes: 75, tags: [science, animals], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Dec 25 off", kids: great,
      why: "A Saharan dinosaur on the Grand Canal", about: "Fossils and explorers' trophies in the former warehouse of the Turkish merchants." }
  - { name: Ca' Pesaro, aka: [International Gallery of Modern Art], is: gallery, area: San Polo, at: [45.4410, 12.3315], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Dec 25 off", kids: dull,
      why: "Klimt's Judith in a baroque pile", about: "Modern works that the city bought at the early Biennales." }
  - { name: Il Redentore, aka: [Chiesa del Santissimo Redentore], is: church, area: Giudecca, at: [45.4251, 12.3325], fame: 2, minutes: 40, tags: [architecture, religion, views], setting: mixed, price: 1, hours: "Mo-Sa 10:30-13:30,14:30-16:30; Jan 1,Aug 15,Dec 25 off",
      why: "Palladio's plague church", about: "Each July a bridge of boats is laid to its steps from the Zattere." }
  - { name: Lido beach, aka: [Spiaggia del Lido], is: beach, area: Lido, at: [45.4125, 12.3765], fame: 2, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "May 15-Sep 20 08:00-19:30", kids: great,
      why: "Shallow Adriatic water and flat sand", about: "A free stretch lies at the end of the main avenue, between the rows of hired huts." }
eateries:
  - { name: Cantina Do Mori, area: San Polo, at: [45.4390, 12.3340], cuisine: [cicchetti], price: 1, serves: [lunch, snack, drinks], hours: "Mo-Sa 09:00-14:30",
      why: "Standing room under copper pots" }
  - { name: All'Arco, area: San Polo, at: [45.4388, 12.3339], cuisine: [cicchetti], price: 1, serves: [lunch, snack], hours: "Mo,Tu,Th-Sa 10:00-14:30; Aug off",
      why: "Cicchetti made from the morning's market" }
  - { name: Cantine del Vino già Schiavi, aka: [Al Bottegon], area: Dorsoduro, at: [45.4309, 12.3266], cuisine: [cicchetti, wine-bar], price: 1, serves: [lunch, snack, drinks], diets: [vegetarian], hours: "Mo-Sa 09:00-20:00",
      why: "Crostini in a canal-side wine shop" }
  - { name: Trattoria alla Madonna, area: San Polo, at: [45.4380, 12.3343], cuisine: [venetian, seafood], price: 3, serves: [lunch, dinner], hours: "Th-Tu 12:00-14:30,19:00-22:00; Dec 24-Jan 31,Aug 1-Aug 20 off",
      why: "Seafood risotto from white jackets" }
  - { name: Antiche Carampane, area: San Polo, at: [45.4387, 12.3312], cuisine: [venetian, seafood], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:30-14:30,19:30-22:00", book: required,
      why: "Soft-shell crab, and pointedly no pizza" }
  - { name: La Zucca, aka: [Osteria La Zucca], area: San Polo, at: [45.4408, 12.3285], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:30-14:30,19:00-22:30", book: required,
      why: "Pumpkin flan and other vegetables" }
  - { name: Alle Testiere, aka: [Osteria alle Testiere], area: Castello, at: [45.4370, 12.3402], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:30-14:30,19:00-22:30; Aug,Dec 20-Jan 12 off", book: required, kids: dull,
      why: "A handful of tables and only fish" }
  - { name: Al Covo, area: Castello, at: [45.4338, 12.3478], cuisine: [venetian, seafood], price: 4, serves: [lunch, dinner], hours: "Th-Mo 12:45-14:30,19:30-22:00; Jan off", book: advised,
      why: "Lagoon produce and a light fritto misto" }
  - { name: Trattoria alla Rivetta, area: Castello, at: [45.4349, 12.3420], cuisine: [venetian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-21:30",
      why: "Where the gondoliers have lunch" }
  - { name: Rosticceria Gislon, aka: [Rosticceria San Bartolomeo], area: San Marco, at: [45.4376, 12.3373], cuisine: [venetian], price: 1, serves: [lunch, dinner, snack], hours: "09:30-21:00", kids: great,
      why: "Fried mozzarella sandwiches, on stools" }
  - { name: Rossopomodoro, area: San Marco, at: [45.4354, 12.3395], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:30", kids: great,
      why: "Dependable pizza behind the basilica" }
  - { name: Caffè Florian, area: San Marco, at: [45.4337, 12.3381], cuisine: [cafe], price: 4, serves: [breakfast, snack, drinks], hours: "09:30-19:30; Apr-Oct 09:30-23:00",
      why: "Painted salons open since 1720", tip: "A music charge is added when the orchestra is playing." }
  - { name: Ca' d'Oro alla Vedova, aka: [Alla Vedova], area: Cannaregio, at: [45.4415, 12.3345], cuisine: [venetian], price: 2, serves: [lunch, dinner], hours: "Mo-We,Fr,Sa 11:30-14:30,18:30-22:30; Su 18:30-22:30; Aug off", book: advised,
      why: "The meatballs everyone comes for" }
  - { name: Paradiso Perduto, area: Cannaregio, at: [45.4443, 12.3326], cuisine: [venetian, seafood], price: 2, serves: [lunch, dinner, drinks], hours: "Th-Mo 12:00-15:00,18:30-23:00",
      why: "Long tables, fried fish and some music" }
  - { name: Gam Gam, area: Cannaregio, at: [45.4443, 12.3250], cuisine: [jewish, middle-eastern], price: 2, serves: [lunch, dinner], diets: [kosher, vegetarian, vegan], hours: "Su-Th 12:00-21:30",
      why: "Hummus at the gate of the Ghetto" }
  - { name: Taverna San Trovaso, area: Dorsoduro, at: [45.4317, 12.3266], cuisine: [venetian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-14:30,19:00-21:45",
      why: "Liver and polenta near the Accademia" }
  - { name: Pasticceria Tonolo, area: Dorsoduro, at: [45.4358, 12.3252], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Tu-Sa 07:45-19:30; Su 07:45-13:00; Aug off",
      why: "Cream puffs and coffee in blue china" }
  - { name: Gelateria Nico, area: Dorsoduro, at: [45.4295, 12.3256], cuisine: [gelato], price: 1, serves: [snack], diets: [vegetarian], hours: "Fr-We 08:00-20:00; Dec 20-Jan 20 off", kids: great,
      why: "A block of gianduiotto sunk in cream" }
  - { name: Busa alla Torre, area: Murano, at: [45.4549, 12.3533], cuisine: [venetian, seafood], price: 3, serves: [lunch], hours: "12:00-15:00",
      why: "Fish under Murano's clock tower" }
dayTrips:
  - name: Burano and Torcello
    aka: [Burano, Torcello]
    at: [45.4855, 12.4170]
    by: ferry
    minutes: 70
    around: ferry
    how: "Line 12 from Fondamente Nove takes about 45 minutes, and a short hop joins the two islands. Go early to avoid queueing for the boat."
    about: "A fishing village and an almost deserted island in the marshes of the northern lagoon."
    sights:
      - { name: Burano canals, aka: [Burano], is: quarter, at: [45.4853, 12.4167], fame: 4, minutes: 90, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true, kids: great,
          why: "Every house a different colour", about: "Fishermen's cottages line small canals below a badly leaning bell tower." }
      - { name: Torcello Cathedral, aka: [Basilica di Santa Maria Assunta], is: church, at: [45.4983, 12.4190], fame: 4, minutes: 70, tags: [art, history, religion], setting: indoor, price: 1, hours: "10:30-17:00; Jan 1,Dec 25 off",
          why: "A wall-high Last Judgement in mosaic", about: "Founded in 639, it is nearly all that remains of a town older than Venice." }
      - { name: Lace Museum, aka: [Museo del Merletto], is: museum, at: [45.4843, 12.4187], fame: 2, minutes: 35, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-16:00; Jan 1,Dec 25 off", kids: dull,
          why: "Needle lace in the old school", about: "Collars and fans from four centuries, sometimes with local women at work beside them." }
    eateries:
      - { name: Al Gatto Nero, at: [45.4843, 12.4160], cuisine: [seafood, venetian], price: 3, serves: [lunch], hours: "Tu-Su 12:30-15:00; Nov off", book: required,
          why: "Risotto made from lagoon goby" }
  - name: Padua
    aka: [Padova]
    at: [45.4080, 11.8770]
    by: train
    minutes: 65
    around: tram
    how: "Fast regional trains leave Santa Lucia about twice an hour and take under 30 minutes."
    about: "An arcaded university city where Galileo taught and pilgrims come to St Anthony."
    sights:
      - { name: Scrovegni Chapel, aka: [Cappella degli Scrovegni], is: church, at: [45.4118, 11.8795], fame: 4, minutes: 60, tags: [art, religion], setting: indoor, price: 2, hours: "09:00-19:00; Jan 1,Dec 25,Dec 26 off", book: required,
          why: "Giotto's gospel under a blue vault", about: "The frescoes of 1305 are seen for 15 minutes, after a wait in an airlock." }
      - { name: Basilica of St Anthony, aka: [Il Santo, Basilica of Saint Anthony of Padua], is: church, at: [45.4014, 11.8805], fame: 4, minutes: 55, tags: [religion, art], setting: indoor, price: 0, hours: "07:00-18:30; Su 13:00-18:30",
          why: "Eight domes and Donatello's bronzes", about: "People queue to lay a hand on the saint's tomb." }
      - { name: Palazzo della Ragione, is: landmark, at: [45.4072, 11.8752], fame: 3, minutes: 50, tags: [history, architecture, food], setting: indoor, price: 1, hours: "Tu-Su 09:00-18:00; Jan 1,May 1,Dec 25,Dec 26 off",
          why: "A zodiac hall above the market", about: "The medieval law court is one room 80 metres long, with food shops in the arches beneath." }
      - { name: Padua Botanical Garden, aka: [Orto botanico di Padova], is: garden, at: [45.3995, 11.8803], fame: 3, minutes: 70, tags: [nature, science], setting: mixed, price: 2, hours: "Tu-Su 10:00-17:00; Jan 1,Dec 25 off", kids: great,
          why: "On the same plot since 1545", about: "A circular physic garden with the palm that Goethe studied, and modern glasshouses behind." }
    eateries:
      - { name: Caffè Pedrocchi, at: [45.4077, 11.8771], cuisine: [cafe, italian], price: 3, serves: [lunch, snack], hours: "08:00-22:00",
          why: "Mint coffee in a neoclassical hall" }
  - name: Verona
    at: [45.4400, 10.9950]
    by: train
    minutes: 115
    how: "Trains to Porta Nuova take 70 to 90 minutes, and the arena is a 20-minute walk or a short bus ride."
    about: "A Roman and medieval city of pink stone in a loop of the Adige."
    sights:
      - { name: Verona Arena, aka: [Arena di Verona], is: ruins, at: [45.4390, 10.9944], fame: 4, minutes: 55, tags: [history, architecture], setting: outdoor, price: 2, hours: "Tu-Su 09:00-18:00; Jun-Sep Tu-Su 09:00-15:00; Jan 1,Dec 25 off", effort: moderate, kids: great,
          why: "An amphitheatre still selling seats", about: "Older than the Colosseum, it stages opera on summer nights." }
      - { name: Piazza delle Erbe, is: square, at: [45.4430, 10.9973], fame: 4, minutes: 55, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
          why: "Frescoed houses round the old forum", about: "The market square lies a minute from the Scaliger tombs and from the house sold as Juliet's." }
      - { name: Castelvecchio, aka: [Museo di Castelvecchio], is: castle, at: [45.4398, 10.9880], fame: 3, minutes: 80, tags: [art, history, architecture], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00; Jan 1,Dec 25 off",
          why: "A brick fort remade by Carlo Scarpa", about: "Paintings and sculpture beside a battlemented bridge built as the ruler's escape route." }
      - { name: Castel San Pietro, is: viewpoint, at: [45.4478, 11.0030], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Towers and cypresses over the river", about: "Steps or a funicular climb from the Roman bridge to a terrace." }
    eateries:
      - { name: Antica Bottega del Vino, at: [45.4419, 10.9962], cuisine: [italian, wine-bar], price: 3, serves: [lunch, dinner], hours: "12:00-14:30,19:00-22:30", book: advised,
          why: "Risotto cooked in Amarone" }
