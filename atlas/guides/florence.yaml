name: Florence
aka: [Firenze, Florenz, Florencia]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [43.7715, 11.2545]
categories: [city]
tagline: The Renaissance, all on foot
expect: >-
  Florence packs much of the best art of the 15th and 16th centuries into a stone centre that takes half an hour to cross.
  The Uffizi, the David and the dome need booking weeks ahead, while churches full of frescoes stand half empty nearby.
  Streets are crowded from Easter to October, and midsummer is airless. The big state museums close on Mondays,
  and churches expect covered shoulders and knees.
highlights:
  - Climbing between the shells of Brunelleschi's dome
  - Botticelli's Venus and Michelangelo's David
  - Sunset from the steps of San Miniato
  - Workshops and wine bars across the Arno
  - A rare steak, shared and sold by the kilo
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 5]
climate:
  highC: [11, 13, 16, 20, 24, 29, 32, 32, 27, 21, 15, 11]
  lowC: [2, 3, 5, 8, 12, 16, 18, 18, 15, 11, 6, 3]
  rainDays: [8, 7, 8, 9, 8, 6, 3, 4, 6, 9, 10, 9]
closingDays: Jan 1,Dec 25 off
transport:
  mode: bus
  kmh: 13
  accessMinutes: 12
  advice: >-
    You will walk nearly everywhere. Buses 12 and 13 climb to Piazzale Michelangelo and bus 7 to Fiesole; tap a bank card on board.
    Taxis wait at ranks and are not hailed. Do not drive into the centre, where cameras fine every car without a permit.
  links:
    - [San Miniato, Santa Croce, walk, 22]
    - [San Miniato, Signoria, walk, 25]
    - [San Miniato, Oltrarno, walk, 20]
    - [Fiesole, Duomo, bus, 45]
    - [Fiesole, San Marco, bus, 35]
    - [Fiesole, Signoria, bus, 50]
areas:
  - { name: Duomo, aka: [Centro Storico], at: [43.7728, 11.2558], stay: true,
      about: "The Roman grid around the cathedral, central and thronged." }
  - { name: Signoria, at: [43.7692, 11.2550], stay: true,
      about: "The seat of government, with medieval alleys running down to the river." }
  - { name: San Lorenzo, at: [43.7758, 11.2540],
      about: "The Medici's home parish, now wrapped in market stalls." }
  - { name: San Marco, aka: [Santissima Annunziata], at: [43.7778, 11.2598],
      about: "Convents and university buildings on the quieter north side." }
  - { name: Santa Maria Novella, at: [43.7735, 11.2490], stay: true,
      about: "Hotels near the station, smartening towards Via de' Tornabuoni." }
  - { name: Santa Croce, aka: [Sant'Ambrogio], at: [43.7698, 11.2635], stay: true,
      about: "Leather workshops, a local market and much of the nightlife." }
  - { name: Oltrarno, aka: [Santo Spirito, San Frediano], at: [43.7665, 11.2480], stay: true,
      about: "The south bank, where framers and restorers still work below the Pitti Palace." }
  - { name: San Miniato, aka: [San Niccolò], at: [43.7625, 11.2635],
      about: "A green hill rising straight from the old south-eastern gate." }
  - { name: Cascine, at: [43.7825, 11.2230],
      about: "Flat parkland downstream, reached by tram." }
  - { name: Montughi, at: [43.7900, 11.2560],
      about: "A low hill of villas north of the ring boulevards." }
  - { name: Fiesole, at: [43.8068, 11.2928],
      about: "An Etruscan hill town at the end of a city bus route." }
hubs:
  - { name: Florence Airport, aka: [Peretola, Amerigo Vespucci Airport], is: airport, code: FLR, at: [43.8025, 11.2010], by: tram, minutes: 35,
      how: "Tram T2 reaches the station area in about 20 minutes." }
  - { name: Pisa Airport, aka: [Galileo Galilei Airport], is: airport, code: PSA, at: [43.6985, 10.4003], by: train, minutes: 100,
      how: "Ride the PisaMover to Pisa Centrale, then a regional train of about an hour." }
  - { name: Santa Maria Novella station, aka: [Firenze SMN], is: station, at: [43.7764, 11.2481], by: walk, minutes: 15,
      how: "Follow Via de' Panzani to the cathedral." }
  - { name: Villa Costanza coach stop, is: coach, at: [43.7550, 11.1730], by: tram, minutes: 40,
      how: "Long-distance coaches stop by the motorway, at the end of tram T1." }
dishes:
  - { name: bistecca alla fiorentina, for: meal, diets: [gluten-free], about: "A T-bone of a kilo or more, charred outside and only ever served rare." }
  - { name: ribollita, for: meal, diets: [vegetarian], about: "Black cabbage, beans and stale bread, reboiled until a spoon stands in it." }
  - { name: lampredotto, for: snack, about: "Simmered cow's stomach in a roll with green sauce, from a street cart." }
  - { name: pappardelle al cinghiale, for: meal, about: "Wide ribbons of pasta with wild boar stewed in red wine." }
  - { name: pappa al pomodoro, for: meal, diets: [vegetarian], about: "A summer mush of tomato, bread, basil and olive oil." }
  - { name: schiacciata, for: snack, about: "Oily, salted flatbread, split and filled with fennel salami or pecorino." }
  - { name: gelato, for: snack, diets: [vegetarian], about: "Best from shops that keep it in lidded tubs instead of bright heaps." }
  - { name: a Negroni, for: drink, about: "Gin, vermouth and Campari, first mixed here for a count around 1919." }
sights:
  - { name: Uffizi Gallery, aka: [Galleria degli Uffizi, Uffizi], is: gallery, area: Signoria, at: [43.7685, 11.2556], fame: 5, minutes: 180, tags: [art, history], setting: indoor, price: 3, hours: "Tu-Su 08:15-18:30", best: morning, effort: moderate, book: required,
      why: "Botticelli, Leonardo and Caravaggio", about: "The Medici's pictures hang in their former offices, in order from Giotto onwards.", tip: "The first entry is calmest. Bring identification that matches the ticket, and add the Vasari Corridor when you book." }
  - { name: Accademia Gallery, aka: [Galleria dell'Accademia, Michelangelo's David, David], is: gallery, area: San Marco, at: [43.7768, 11.2587], fame: 5, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 08:15-18:50", book: required,
      why: "David, five metres tall", about: "Michelangelo's unfinished Prisoners line the hall that leads to the statue he began at 26." }
  - { name: Florence Cathedral, aka: [Duomo, Santa Maria del Fiore], is: church, area: Duomo, at: [43.7731, 11.2557], fame: 5, minutes: 55, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:15-15:45",
      why: "A hill of pink, green and white marble", about: "The inside is surprisingly bare, apart from Uccello's clock and the Last Judgement overhead.", tip: "If the free queue is long, walk round the outside, which is the better half." }
  - { name: Ponte Vecchio, aka: [Old Bridge], is: landmark, area: Signoria, at: [43.7680, 11.2532], fame: 5, minutes: 25, tags: [history, architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Goldsmiths' shops hung over the Arno", about: "Built in 1345, it was the only bridge that the retreating Germans spared in 1944." }
  - { name: Piazza della Signoria, aka: [Loggia dei Lanzi], is: square, area: Signoria, at: [43.7696, 11.2556], fame: 5, minutes: 35, tags: [art, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A sculpture gallery in the open air", about: "Cellini's Perseus holds up Medusa's head near the spot where Savonarola was burnt." }
  - { name: Brunelleschi's Dome, aka: [Cupola del Brunelleschi], is: viewpoint, area: Duomo, at: [43.7734, 11.2566], fame: 4, minutes: 80, tags: [architecture, views], setting: mixed, price: 3, hours: "Mo-Fr 08:15-18:45; Sa 08:15-16:30; Su 12:45-16:30", effort: hard, book: required,
      why: "463 steps inside the largest brick dome", about: "A narrow stair passes under the frescoes and between the two shells to the lantern.", tip: "The same pass covers the bell tower, baptistery and museum. Leave bags at the cloakroom first." }
  - { name: Piazzale Michelangelo, is: viewpoint, area: San Miniato, at: [43.7629, 11.2650], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The dome, the towers and the river", about: "A broad terrace of 1869 whose steps fill with people an hour before dusk." }
  - { name: Palazzo Vecchio, aka: [Palazzo della Signoria], is: palace, area: Signoria, at: [43.7693, 11.2561], fame: 4, minutes: 135, tags: [history, art, architecture], setting: indoor, price: 2, hours: "09:00-19:00; Th 09:00-14:00", kids: great, effort: moderate,
      why: "The fortress town hall of the republic", about: "Vasari's battle scenes cover the Hall of the Five Hundred, below the ducal rooms and a chamber of maps.", tip: "The Arnolfo Tower needs its own timed ticket. It closes in rain, and under-sixes may not climb." }
  - { name: Basilica of Santa Croce, aka: [Santa Croce, Pazzi Chapel], is: church, area: Santa Croce, at: [43.7686, 11.2622], fame: 4, minutes: 80, tags: [art, history, religion], setting: indoor, price: 2, hours: "Mo-Sa 09:30-17:30; Su 12:30-17:30; Jun 13,Oct 4,Dec 26 off",
      why: "Tombs of Michelangelo and Galileo", about: "The Franciscans' great barn of a church, with chapels by Giotto and one by Brunelleschi in the cloister." }
  - { name: Pitti Palace, aka: [Palazzo Pitti, Palatine Gallery], is: palace, area: Oltrarno, at: [43.7652, 11.2500], fame: 4, minutes: 135, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 08:15-18:30", kids: dull,
      why: "Raphaels stacked three deep", about: "The grand dukes' residence keeps its paintings as they hung them, with costume and silver collections besides." }
  - { name: Boboli Gardens, aka: [Giardino di Boboli], is: garden, area: Oltrarno, at: [43.7640, 11.2502], fame: 4, minutes: 100, tags: [nature, views, art], setting: outdoor, price: 2, hours: "Tu-Su 08:15-16:30; Apr-Sep Tu-Su 08:15-18:30", kids: great, effort: moderate,
      why: "Cypress avenues and a dripping grotto", about: "The Medici's hillside of gravel, statues and fountains set the pattern for Europe's court gardens." }
  - { name: Baptistery of St John, aka: [Battistero di San Giovanni, Florence Baptistery], is: church, area: Duomo, at: [43.7732, 11.2550], fame: 4, minutes: 30, tags: [art, architecture, religion], setting: indoor, price: 2, hours: "09:00-19:00; Su 09:00-13:30",
      why: "The octagon where Dante was christened", about: "A Romanesque building with an inlaid floor and copies of Ghiberti's bronze doors.", tip: "Scaffolding hides much of the ceiling mosaic during a long restoration." }
  - { name: Medici Chapels, aka: [Cappelle Medicee], is: museum, area: San Lorenzo, at: [43.7751, 11.2533], fame: 4, minutes: 60, tags: [art, history, architecture], setting: indoor, price: 2, hours: "We-Su 08:15-18:30", book: advised,
      why: "Michelangelo's Night and Day", about: "His grey and white sacristy adjoins a huge mausoleum lined in coloured stone." }
  - { name: Mercato Centrale, aka: [San Lorenzo Market, Central Market], is: market, area: San Lorenzo, at: [43.7766, 11.2532], fame: 4, minutes: 50, tags: [food, shopping], setting: indoor, price: 0, hours: "Mo-Sa 08:00-14:00; Jan 6,Apr 25,May 1,Jun 2,Aug 15,Dec 26 off", best: morning,
      why: "Tripe, porcini and pecorino", about: "The ground floor of this iron hall is a working food market, ringed outside by leather stalls." }
  - { name: Basilica of Santa Maria Novella, aka: [Santa Maria Novella], is: church, area: Santa Maria Novella, at: [43.7744, 11.2494], fame: 4, minutes: 75, tags: [art, religion, architecture], setting: indoor, price: 1, hours: "Mo-Th,Sa 09:30-17:00; Fr 11:00-17:00; Su 13:00-17:00",
      why: "Masaccio's lesson in perspective", about: "Behind Alberti's facade are Giotto's crucifix, Ghirlandaio's society portraits and the frescoed Spanish Chapel." }
  - { name: Opera del Duomo Museum, aka: [Museo dell'Opera del Duomo], is: museum, area: Duomo, at: [43.7731, 11.2579], fame: 4, minutes: 90, tags: [art, architecture], setting: indoor, price: 2, hours: "We-Mo 09:00-19:00",
      why: "The real Gates of Paradise", about: "The cathedral's original sculpture, including Donatello's Magdalene and the Pietà meant for Michelangelo's own tomb." }
  - { name: Bargello, aka: [Museo Nazionale del Bargello], is: museum, area: Signoria, at: [43.7704, 11.2580], fame: 4, minutes: 90, tags: [art, history], setting: indoor, price: 2, hours: "We-Su 08:15-13:50",
      why: "Donatello's David in the old prison", about: "The leading collection of Renaissance sculpture surrounds a courtyard once used for executions." }
  - { name: San Miniato al Monte, is: church, area: San Miniato, at: [43.7596, 11.2650], fame: 4, minutes: 45, tags: [architecture, religion, views], setting: mixed, price: 0, hours: "Mo-Sa 09:30-13:00,15:00-19:00; Su 15:00-17:30", best: afternoon, effort: moderate,
      why: "A thousand-year-old church on the hill", about: "Green and white marble outside, a zodiac floor within, and monks who sing vespers in the crypt." }
  - { name: Giotto's Bell Tower, aka: [Campanile di Giotto, Giotto's Campanile], is: viewpoint, area: Duomo, at: [43.7728, 11.2557], fame: 3, minutes: 60, tags: [views, architecture], setting: mixed, price: 2, hours: "08:15-18:45", effort: hard, book: advised,
      why: "The closest view of the dome", about: "The 414 steps are broken by landings with tall Gothic windows.", tip: "Restoration scaffolding may cover part of the tower." }
  - { name: San Marco Museum, aka: [Museo di San Marco], is: museum, area: San Marco, at: [43.7782, 11.2592], fame: 3, minutes: 70, tags: [art, religion], setting: indoor, price: 2, hours: "Tu-Sa 08:30-13:50", best: morning, kids: dull,
      why: "A Fra Angelico in every cell", about: "His Annunciation waits at the top of the dormitory stairs in the friary that Savonarola ruled." }
  - { name: Brancacci Chapel, aka: [Cappella Brancacci, Santa Maria del Carmine], is: church, area: Oltrarno, at: [43.7680, 11.2437], fame: 3, minutes: 40, tags: [art, religion], setting: indoor, price: 2, hours: "Mo,We-Sa 10:00-17:00; Su 13:00-17:00", kids: dull, book: required,
      why: "Where Renaissance painting began", about: "Masaccio's weeping Adam and Eve were copied by every Florentine apprentice, Michelangelo included." }
  - { name: Palazzo Medici Riccardi, aka: [Magi Chapel], is: palace, area: San Lorenzo, at: [43.7751, 11.2558], fame: 3, minutes: 60, tags: [art, history], setting: indoor, price: 2, hours: "Th-Tu 09:00-19:00",
      why: "The Medici ride with the Three Kings", about: "The family's first palace has a tiny chapel painted by Gozzoli with horses, cheetahs and portraits." }
  - { name: Basilica of San Lorenzo, aka: [San Lorenzo], is: church, area: San Lorenzo, at: [43.7749, 11.2544], fame: 3, minutes: 45, tags: [architecture, art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00",
      why: "Brunelleschi behind a bare brick front", about: "A calm grey nave with two bronze pulpits from Donatello's last years." }
  - { name: Bardini Garden, aka: [Giardino Bardini], is: garden, area: Oltrarno, at: [43.7648, 11.2578], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 2, hours: "Tu-Su 10:00-16:00; Apr-Sep Tu-Su 10:00-18:30", effort: moderate,
      why: "A wisteria tunnel above the roofs", about: "A steep garden with a baroque staircase, at its best in the second half of April." }
  - { name: Piazza Santo Spirito, is: nightlife, area: Oltrarno, at: [43.7666, 11.2474], fame: 3, minutes: 70, tags: [nightlife, local-life], setting: outdoor, price: 1, hours: "18:00-01:00", best: evening,
      why: "The Oltrarno's outdoor sitting room", about: "Bar tables spread under the trees, facing a blank plaster church front." }
  - { name: Basilica of Santo Spirito, aka: [Santo Spirito], is: church, area: Oltrarno, at: [43.7672, 11.2481], fame: 3, minutes: 30, tags: [architecture, religion, art], setting: indoor, price: 0, hours: "Mo,Tu,Th-Sa 10:00-13:00,15:00-18:00; Su 15:00-18:00",
      why: "A crucifix by the teenage Michelangelo", about: "Brunelleschi's last church, where the columns run unbroken round nave, transepts and choir." }
  - { name: Galileo Museum, aka: [Museo Galileo], is: museum, area: Signoria, at: [43.7677, 11.2559], fame: 3, minutes: 80, tags: [science, history], setting: indoor, price: 2, hours: "09:30-18:00; Tu 09:30-13:00", kids: great,
      why: "His telescopes and his middle finger", about: "Brass instruments, globes and electrical machines collected by the grand dukes." }
  - { name: Ponte Santa Trinita, is: viewpoint, area: Santa Maria Novella, at: [43.7690, 11.2503], fame: 3, minutes: 20, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Late sun on the Ponte Vecchio", about: "Three shallow arches, rebuilt after the war with stones dredged from the river." }
  - { name: Piazza della Repubblica, is: square, area: Duomo, at: [43.7715, 11.2540], fame: 3, minutes: 20, tags: [local-life, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A carousel on the Roman forum", about: "The old market and ghetto were cleared in the 1880s for this square of cafés." }
  - { name: Orsanmichele, is: church, area: Signoria, at: [43.7707, 11.2550], fame: 3, minutes: 45, tags: [art, history, religion], setting: indoor, price: 2, hours: "We-Sa 08:30-18:30; Su 08:30-13:30",
      why: "A grain market turned guild church", about: "Each trade paid for a saint on the outside, and the originals now stand in the loft." }
  - { name: Palazzo Strozzi, is: gallery, area: Santa Maria Novella, at: [43.7712, 11.2519], fame: 3, minutes: 80, tags: [art, architecture], setting: indoor, price: 2, hours: "Mar 25-Jul 15,Oct 1-Jan 20 10:00-20:00",
      why: "The city's big temporary shows", about: "A banker's rusticated palace that alternates old masters with living artists." }
  - { name: Santa Maria Novella Pharmacy, aka: [Officina Profumo-Farmaceutica di Santa Maria Novella], is: shop, area: Santa Maria Novella, at: [43.7742, 11.2477], fame: 3, minutes: 30, tags: [shopping, history], setting: indoor, price: 0, hours: "10:00-19:00",
      why: "Friars' perfumes in frescoed rooms", about: "The Dominicans' dispensary has sold rose water and pot-pourri to the public since 1612." }
  - { name: Mercato Nuovo, aka: [Porcellino, Loggia del Mercato Nuovo], is: market, area: Signoria, at: [43.7699, 11.2542], fame: 3, minutes: 20, tags: [shopping], setting: mixed, price: 0, hours: "09:00-18:30", kids: great,
      why: "Rub the bronze boar's snout", about: "A 16th-century silk traders' loggia, now hung with bags and scarves." }
  - { name: La Specola, aka: [Museo La Specola], is: museum, area: Oltrarno, at: [43.7645, 11.2472], fame: 2, minutes: 85, tags: [science, animals], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00; May 1,Aug 15 off", kids: great,
      why: "A Medici hippo and wax anatomy", about: "A natural history museum open since 1775, with rooms of stuffed animals and crystals.", tip: "The anatomical waxes are graphic and need a guided visit." }
  - { name: Museo degli Innocenti, aka: [Ospedale degli Innocenti], is: museum, area: San Marco, at: [43.7763, 11.2612], fame: 2, minutes: 70, tags: [history, art, architecture], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00",
      why: "Six centuries of foundlings", about: "Brunelleschi's orphanage keeps the halved tokens left with babies, and has a café in its roof loggia." }
  - { name: Piazza Santissima Annunziata, aka: [Piazza della Santissima Annunziata], is: square, area: San Marco, at: [43.7765, 11.2607], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Matching arcades on three sides", about: "Della Robbia's swaddled infants look down on two sea-monster fountains." }
  - { name: Sant'Ambrogio Market, aka: [Mercato di Sant'Ambrogio], is: market, area: Santa Croce, at: [43.7705, 11.2668], fame: 3, minutes: 40, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:30-14:00; Jan 6,Apr 25,May 1,Jun 2,Aug 15,Dec 26 off", best: morning,
      why: "The market that residents still use", about: "Vegetables and cheap clothes outside, butchers and cheese counters within." }
  - { name: Rose Garden, aka: [Giardino delle Rose], is: garden, area: San Miniato, at: [43.7630, 11.2630], fame: 3, minutes: 30, tags: [nature, views, art], setting: outdoor, price: 0, hours: "09:00-16:30; Apr-Sep 09:00-19:00", effort: moderate,
      why: "A rest on the way to the piazzale", about: "Grass terraces with Folon's bronzes, in flower from May." }
  - { name: Palazzo Davanzati, aka: [Museo della Casa Fiorentina Antica], is: museum, area: Signoria, at: [43.7700, 11.2527], fame: 2, minutes: 50, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Th 08:15-13:50; Fr,Sa 13:15-18:50", effort: moderate,
      why: "How a wool merchant lived in 1380", about: "A tall house with painted bedrooms, indoor privies and the kitchen at the top.", tip: "Opening times change often, so confirm them on the day before." }
  - { name: Great Synagogue of Florence, aka: [Tempio Maggiore], is: synagogue, area: Santa Croce, at: [43.7730, 11.2662], fame: 2, minutes: 55, tags: [religion, architecture, history], setting: indoor, price: 1, hours: "Su-Th 10:00-17:00; Fr 10:00-15:00",
      why: "The green dome on the skyline", about: "Finished in 1882 and stencilled all over in red and blue, with a museum upstairs.", tip: "It is closed on Jewish holidays." }
  - { name: Stibbert Museum, aka: [Museo Stibbert], is: museum, area: Montughi, at: [43.7928, 11.2552], fame: 2, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "Mo-We 10:00-14:00; Fr-Su 10:00-18:00; May 1,Aug 15 off", kids: great,
      why: "A cavalcade of knights and samurai", about: "An Anglo-Italian heir filled his villa with armour, shown on escorted hourly visits." }
  - { name: Leonardo Interactive Museum, is: museum, area: Duomo, at: [43.7750, 11.2590], fame: 2, minutes: 60, tags: [science], setting: indoor, price: 2, hours: "10:00-18:00", kids: great, book: advised,
      why: "Crank the machines from the notebooks", about: "Working wooden models of gears, bridges and a tank, on Via dei Servi." }
  - { name: Santa Trinita, aka: [Basilica di Santa Trinita, Sassetti Chapel], is: church, area: Santa Maria Novella, at: [43.7701, 11.2509], fame: 2, minutes: 25, tags: [art, religion], setting: indoor, price: 0, hours: "Mo-Sa 08:30-12:00,16:00-18:00",
      why: "St Francis, set in 1480s Florence", about: "Ghirlandaio painted the square outside, and Lorenzo de' Medici, into the Sassetti Chapel.", tip: "Bring coins for the lights." }
  - { name: Ognissanti, aka: [Chiesa di Ognissanti], is: church, area: Santa Maria Novella, at: [43.7726, 11.2459], fame: 2, minutes: 25, tags: [art, religion], setting: indoor, price: 0, hours: "Tu,Th-Sa 09:30-12:30,16:00-18:00",
      why: "Botticelli's grave", about: "The Vespucci family's parish church has his St Augustine and a restored Giotto cross." }
  - { name: Santa Felicita, is: church, area: Oltrarno, at: [43.7670, 11.2525], fame: 2, minutes: 20, tags: [art, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-12:00,15:30-17:30",
      why: "Pontormo in pink and pale blue", about: "His weightless Deposition is in the first chapel on the right." }
  - { name: Cenacolo di Sant'Apollonia, aka: [Sant'Apollonia], is: museum, area: San Marco, at: [43.7787, 11.2566], fame: 2, minutes: 25, tags: [art, religion], setting: indoor, price: 0, hours: "Tu-Fr 08:30-13:30", kids: dull,
      why: "A Last Supper that you may see alone", about: "Andrea del Castagno's fresco was hidden in a nuns' refectory for four centuries." }
  - { name: National Archaeological Museum, aka: [Museo Archeologico Nazionale di Firenze], is: museum, area: San Marco, at: [43.7765, 11.2622], fame: 2, minutes: 85, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 08:30-14:00",
      why: "The bronze Chimera of Arezzo", about: "Etruscan finds, Greek vases and Italy's second Egyptian collection.", tip: "Some sections are shut in turn for refitting." }
  - { name: Casa Buonarroti, is: museum, area: Santa Croce, at: [43.7699, 11.2636], fame: 2, minutes: 45, tags: [art, history], setting: indoor, price: 1, hours: "We-Mo 10:00-16:30; Aug 15 off", kids: dull,
      why: "What Michelangelo carved at sixteen", about: "His heirs' house holds two early reliefs and his wooden model for San Lorenzo." }
  - { name: Laurentian Library, aka: [Biblioteca Medicea Laurenziana], is: landmark, area: San Lorenzo, at: [43.7745, 11.2539], fame: 2, minutes: 30, tags: [architecture, history], setting: indoor, price: 1, hours: "Mo-Fr 10:00-13:00; Aug off", kids: dull,
      why: "A staircase that pours like lava", about: "Michelangelo designed the vestibule, the reading room and even the desks." }
  - { name: Dante House Museum, aka: [Museo Casa di Dante], is: museum, area: Duomo, at: [43.7711, 11.2571], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
      why: "The poet's feuding city explained", about: "A reconstruction among the tower houses of his own neighbourhood, with screens instead of relics." }
  - { name: Scuola del Cuoio, aka: [Leather School], is: shop, area: Santa Croce, at: [43.7683, 11.2636], fame: 2, minutes: 30, tags: [shopping, local-life], setting: indoor, price: 0, hours: "Mo-Fr 10:00-18:00",
      why: "Watch leather being cut and gilded", about: "Workbenches in a friars' dormitory, set up after the war to teach orphans a trade." }
  - { name: Oltrarno workshops, aka: [Via Maggio, Borgo San Frediano], is: quarter, area: Oltrarno, at: [43.7686, 11.2470], fame: 3, minutes: 55, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 10:00-13:00,15:30-19:00; Aug 8-Aug 25 off",
      why: "Gilders, shoemakers and paper marblers", about: "Antique dealers line Via Maggio, and the crafts that serve them fill the side streets." }
  - { name: Fiesole Roman theatre, aka: [Area Archeologica di Fiesole], is: ruins, area: Fiesole, at: [43.8078, 11.2935], fame: 3, minutes: 70, tags: [history, views], setting: outdoor, price: 2, hours: "We-Mo 10:00-15:00; Mar-Oct 10:00-18:00", kids: great, effort: moderate,
      why: "Stone seats among olive trees", about: "A theatre, baths and Etruscan walls on the slope facing away from Florence." }
  - { name: San Francesco viewpoint, aka: [Convento di San Francesco, Fiesole viewpoint], is: viewpoint, area: Fiesole, at: [43.8076, 11.2900], fame: 3, minutes: 45, tags: [views, religion], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, daylight: true,
      why: "Florence small in its valley", about: "A short, very steep lane leads from the main square to a terrace below a friary." }
  - { name: Monte Ceceri, aka: [Parco di Montececeri], is: hike, area: Fiesole, at: [43.8030, 11.3020], fame: 1, minutes: 90, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "The hill of Leonardo's flying machine", about: "Woodland paths pass the quarries that supplied the city's grey sandstone." }
  - { name: Cascine Park, aka: [Parco delle Cascine], is: park, area: Cascine, at: [43.7815, 11.2240], fame: 1, minutes: 65, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Flat, shaded paths beside the Arno", about: "The Medici's dairy farm is now for runners and cyclists, with a long market on Tuesday mornings.", tip: "Avoid it after dark." }
  - { name: Horticultural Garden, aka: [Giardino dell'Orticoltura], is: garden, area: Montughi, at: [43.7875, 11.2618], fame: 1, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "08:30-17:00; Apr-Sep 08:30-19:00", kids: great,
      why: "A white glasshouse and a stone dragon", about: "A neighbourhood park whose upper terrace, across the railway, lines up with the dome." }
  - { name: Stefano Bardini Museum, aka: [Museo Stefano Bardini], is: museum, area: Oltrarno, at: [43.7652, 11.2583], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 1, hours: "Fr-Mo 11:00-17:00", kids: dull,
      why: "An art dealer's showroom in deep blue", about: "Salvaged doorways, chests and Madonnas, along with the original bronze boar." }
  - { name: Museo Novecento, is: gallery, area: Santa Maria Novella, at: [43.7730, 11.2492], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "Fr-We 11:00-19:00", kids: dull,
      why: "A break from the Renaissance", about: "Morandi, De Pisis and other 20th-century Italians around a former hospital cloister." }
  - { name: Horne Museum, aka: [Museo Horne], is: museum, area: Santa Croce, at: [43.7673, 11.2593], fame: 1, minutes: 45, tags: [art, history], setting: indoor, price: 1, hours: "Mo,Tu,Th-Sa 10:00-14:00", kids: dull,
      why: "An Englishman's Renaissance home", about: "A Botticelli scholar furnished this small palace, from kitchen forks to a Giotto panel." }
  - { name: Opificio delle Pietre Dure, is: museum, area: San Marco, at: [43.7763, 11.2589], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 1, hours: "Mo-Sa 08:30-13:30; Jan 6,Apr 25,May 1,Jun 2,Jun 24,Aug 15,Dec 26 off",
      why: "Pictures made from sliced stone", about: "The ducal inlay workshop displays its panels, samples and treadle benches." }
  - { name: Chiostro dello Scalzo, is: museum, area: San Marco, at: [43.7797, 11.2598], fame: 1, minutes: 20, tags: [art], setting: indoor, price: 0, hours: "Th 08:30-13:30", kids: dull,
      why: "Andrea del Sarto in shades of brown", about: "A very small cloister tells the life of John the Baptist in monochrome." }
  - { name: Via de' Tornabuoni, is: quarter, area: Santa Maria Novella, at: [43.7715, 11.2513], fame: 2, minutes: 35, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Fashion houses in bankers' palaces", about: "Gucci, Pucci and Ferragamo all grew up in or near this street." }
  - { name: Giunti Odeon, aka: [Cinema Odeon], is: shop, area: Duomo, at: [43.7709, 11.2527], fame: 2, minutes: 45, tags: [architecture, shopping], setting: indoor, price: 0, hours: "09:00-20:30",
      why: "A bookshop inside a 1920s cinema", about: "Shelves fill the stalls while films play on above them, watched from gold seats in the balcony." }
  - { name: San Niccolò wine bars, aka: [Via di San Niccolò, Porta San Miniato], is: nightlife, area: San Miniato, at: [43.7642, 11.2614], fame: 2, minutes: 70, tags: [nightlife, food], setting: mixed, price: 2, hours: "18:00-24:00", best: evening, kids: dull,
      why: "Chianti just inside the old gate", about: "A village-like corner that catches people coming down from the sunset." }
  - { name: Badia Fiorentina, is: church, area: Signoria, at: [43.7705, 11.2576], fame: 1, minutes: 20, tags: [religion, art], setting: indoor, price: 0, hours: "Tu-Sa 09:00-12:00,15:00-17:30", kids: dull,
      why: "Silence and a Filippino Lippi", about: "The city's oldest abbey is kept for prayer, and visitors may stand quietly at the back." }
eateries:
  - { name: Trattoria Mario, area: San Lorenzo, at: [43.7766, 11.2545], cuisine: [tuscan], price: 2, serves: [lunch], hours: "Mo-Sa 12:00-15:00; Aug off",
      why: "Shared tables and stools since 1953" }
  - { name: Da Nerbone, area: San Lorenzo, at: [43.7765, 11.2530], cuisine: [tuscan, street-food], price: 1, serves: [lunch], hours: "Mo-Sa 09:00-14:30; Aug off",
      why: "Boiled beef rolls dipped in broth" }
  - { name: Trattoria Zà Zà, area: San Lorenzo, at: [43.7764, 11.2546], cuisine: [tuscan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-23:00", book: advised, kids: great,
      why: "Three Tuscan soups on one plate" }
  - { name: All'Antico Vinaio, area: Signoria, at: [43.7685, 11.2574], cuisine: [sandwiches], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "10:00-22:00",
      why: "Overstuffed schiacciata, with a queue" }
  - { name: I Fratellini, aka: [I Due Fratellini], area: Signoria, at: [43.7707, 11.2556], cuisine: [sandwiches], price: 1, serves: [lunch, snack], hours: "10:00-17:00",
      why: "A roll and a glass on the pavement" }
  - { name: Trattoria Sostanza, aka: [Il Troia], area: Santa Maria Novella, at: [43.7725, 11.2473], cuisine: [tuscan], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 12:30-14:00,19:30-22:00; Aug off", book: required,
      why: "Chicken in browned butter since 1869" }
  - { name: Il Latini, area: Santa Maria Novella, at: [43.7716, 11.2493], cuisine: [tuscan, steak], price: 3, serves: [lunch, dinner], hours: "Tu-Fr 19:30-22:30; Sa,Su 12:30-14:30,19:30-22:30", book: advised,
      why: "Roasts under a ceiling of hams" }
  - { name: Buca Lapi, area: Santa Maria Novella, at: [43.7727, 11.2511], cuisine: [tuscan, steak], price: 4, serves: [dinner], hours: "Mo-Sa 19:00-22:30", book: required,
      why: "Bistecca in the Antinori cellars" }
  - { name: Coquinarius, area: Duomo, at: [43.7721, 11.2561], cuisine: [italian, wine-bar], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:30-15:00,18:30-22:30", book: advised,
      why: "Pear ravioli a block from the cathedral" }
  - { name: Vini e Vecchi Sapori, area: Signoria, at: [43.7700, 11.2568], cuisine: [tuscan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:00-22:00; Aug off", book: required,
      why: "Duck pappardelle in one tiny room" }
  - { name: Trattoria La Casalinga, area: Oltrarno, at: [43.7667, 11.2485], cuisine: [tuscan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-14:30,19:00-22:00; Aug off", kids: great,
      why: "Family cooking off Santo Spirito" }
  - { name: Trattoria Cammillo, area: Oltrarno, at: [43.7683, 11.2503], cuisine: [tuscan], price: 3, serves: [lunch, dinner], hours: "Th-Mo 12:00-14:30,19:30-22:30; Aug off", book: required,
      why: "White cloths and fried courgette flowers" }
  - { name: Trattoria Sabatino, area: Oltrarno, at: [43.7708, 11.2395], cuisine: [tuscan], price: 1, serves: [lunch, dinner], hours: "Mo-Fr 12:00-14:30,19:15-22:00; Aug off",
      why: "A typed daily menu at workers' prices" }
  - { name: Gustapizza, area: Oltrarno, at: [43.7665, 11.2484], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-15:00,19:00-23:00", kids: great,
      why: "A short list of wood-fired pizzas" }
  - { name: Cibrèo Trattoria, aka: [Cibreino], area: Santa Croce, at: [43.7711, 11.2664], cuisine: [tuscan], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:30-14:30,19:00-22:30",
      why: "Yellow pepper soup by the market" }
  - { name: Il Vegetariano, area: San Marco, at: [43.7810, 11.2575], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Tu-Fr 12:30-14:30,19:30-22:30; Aug off",
      why: "A meat-free blackboard since 1981" }
  - { name: Ruth's, area: Santa Croce, at: [43.7728, 11.2658], cuisine: [jewish, middle-eastern], price: 2, serves: [lunch, dinner], diets: [kosher, vegetarian], hours: "Su-Th 12:30-14:30,19:30-22:00",
      why: "Fish couscous next to the synagogue" }
  - { name: Fuori Porta, aka: [Enoteca Fuori Porta], area: San Miniato, at: [43.7634, 11.2615], cuisine: [wine-bar, tuscan], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:30-15:30,19:00-23:00",
      why: "Crostoni on a terrace below the walls" }
  - { name: Vivoli, area: Santa Croce, at: [43.7699, 11.2601], cuisine: [gelato], price: 1, serves: [snack], diets: [vegetarian], hours: "Tu-Su 09:00-20:00; Jan 7-Feb 5 off", kids: great,
      why: "Gelato in cups only, since the 1930s" }
  - { name: Caffè Gilli, area: Duomo, at: [43.7720, 11.2543], cuisine: [cafe], price: 3, serves: [breakfast, snack, drinks], hours: "08:00-23:00",
      why: "A Negroni at a belle époque counter", tip: "Standing at the bar costs a fraction of the table price." }
dayTrips:
  - name: Siena
    at: [43.3185, 11.3315]
    by: bus
    minutes: 95
    how: "Express bus 131R takes about 75 minutes and stops inside the walls, which the train does not."
    about: "Florence's medieval rival, built in brick on three ridges and little changed since the plague of 1348."
    sights:
      - { name: Piazza del Campo, is: square, at: [43.3184, 11.3316], fame: 5, minutes: 45, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "The shell-shaped course of the Palio", about: "A sloping brick square where people sit on the ground, and horses race on 2 July and 16 August." }
      - { name: Siena Cathedral, aka: [Duomo di Siena], is: church, at: [43.3176, 11.3288], fame: 4, minutes: 85, tags: [art, architecture, religion], setting: indoor, price: 2, hours: "Mo-Sa 10:30-17:30; Su 13:30-17:30",
          why: "Striped marble and a pictured floor", about: "Pisano's pulpit stands near the Piccolomini Library, whose frescoes look newly painted." }
      - { name: Torre del Mangia, is: viewpoint, at: [43.3183, 11.3323], fame: 3, minutes: 50, tags: [views], setting: mixed, price: 2, hours: "10:00-13:00,14:00-16:00; Mar-Oct 10:00-13:45,14:30-19:00", effort: hard,
          why: "About 400 steps over the red roofs", about: "The town hall's bell tower admits small groups, with tickets sold on the day." }
    eateries:
      - { name: Osteria Le Logge, at: [43.3186, 11.3333], cuisine: [tuscan], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:30-22:00", book: advised,
          why: "Lunch among an old grocer's cabinets" }
  - name: Pisa
    at: [43.7200, 10.3970]
    by: train
    minutes: 90
    how: "Regional trains reach Pisa Centrale in about an hour, and the tower is a 25-minute walk or a short bus ride."
    about: "A university town on the Arno whose days as a sea power paid for four marble monuments on one lawn."
    sights:
      - { name: Leaning Tower of Pisa, aka: [Torre di Pisa], is: landmark, at: [43.7230, 10.3966], fame: 5, minutes: 65, tags: [architecture, views], setting: mixed, price: 2, hours: "09:00-18:00", effort: hard, book: required,
          why: "Feel the tilt on the way up", about: "The cathedral's bell tower began to sink before its third storey was finished.", tip: "Children under eight cannot climb." }
      - { name: Pisa Cathedral and Baptistery, aka: [Pisa Cathedral, Duomo di Pisa], is: church, at: [43.7233, 10.3954], fame: 4, minutes: 65, tags: [architecture, religion, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-18:00; Su 13:00-18:00",
          why: "Two carved pulpits and a long echo", about: "Romanesque arcades outside, and an attendant who sings chords with himself under the baptistery dome." }
      - { name: Camposanto, aka: [Camposanto Monumentale], is: landmark, at: [43.7240, 10.3949], fame: 3, minutes: 40, tags: [art, history], setting: mixed, price: 1, hours: "09:00-18:00",
          why: "The Triumph of Death, restored", about: "A cloistered cemetery whose frescoes were rescued from a fire in 1944." }
    eateries:
      - { name: Il Montino, aka: [Pizzeria Il Montino], at: [43.7183, 10.4017], cuisine: [pizza], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 11:30-15:00,18:00-22:00",
          why: "Chickpea pancake down an alley" }
  - name: Lucca
    at: [43.8430, 10.5050]
    by: train
    minutes: 95
    how: "Direct regional trains take about 80 minutes and stop just outside the walls."
    about: "A flat, prosperous silk town inside an unbroken ring of ramparts."
    sights:
      - { name: Walls of Lucca, aka: [Mura di Lucca], is: park, at: [43.8395, 10.5055], fame: 4, minutes: 80, tags: [views, nature, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "Cycle four kilometres of ramparts", about: "The walls are wide enough for an avenue of trees, and hire shops wait by the gates." }
      - { name: Piazza dell'Anfiteatro, is: square, at: [43.8454, 10.5061], fame: 4, minutes: 25, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
          why: "Houses in the shape of a Roman arena", about: "An oval of yellow fronts, entered through four low arches." }
      - { name: Guinigi Tower, aka: [Torre Guinigi], is: viewpoint, at: [43.8437, 10.5070], fame: 3, minutes: 40, tags: [views], setting: mixed, price: 1, hours: "10:00-16:00; Apr-Sep 10:00-18:30", effort: hard, kids: great, book: advised,
          why: "Oak trees growing on a tower", about: "A merchant family's brick status symbol, with 230 steps to its roof garden." }
      - { name: Lucca Cathedral, aka: [Duomo di San Martino], is: church, at: [43.8407, 10.5058], fame: 3, minutes: 40, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00; Su 12:30-17:00",
          why: "Ilaria asleep with her dog", about: "Jacopo della Quercia's marble tomb shares the church with a revered wooden crucifix." }
    eateries:
      - { name: Trattoria da Leo, at: [43.8445, 10.5018], cuisine: [tuscan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:30-14:30,19:30-22:00",
          why: "Tordelli and spelt soup, noisily" }
