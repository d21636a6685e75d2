name: Rome
aka: [Roma, Rom, Eternal City]
depth: full
country: IT
region: europe
timeZone: Europe/Rome
at: [41.8975, 12.4785]
categories: [city]
tagline: Ruins, fountains and plates of pasta
expect: >-
  Rome is built on and out of its own past: a temple serves as a church, a stadium has become a square, and a
  Caravaggio hangs for free in a side chapel. The centre is best crossed on foot, over hard cobbles, because the metro
  only skirts it and the buses are erratic. The Colosseum, the Vatican Museums and the Borghese Gallery sell out
  weeks ahead. July and August are punishingly hot, and churches want shoulders and knees covered all year.
highlights:
  - The Colosseum, then the paving stones of the Forum
  - Michelangelo's ceiling in the Sistine Chapel
  - Sun or rain falling through the Pantheon's dome
  - Cacio e pepe in a Trastevere back street
  - Floodlit fountains on the walk home
bestMonths: [3, 4, 5, 9, 10]
nights: [3, 5]
climate:
  highC: [12, 14, 16, 19, 24, 28, 31, 32, 27, 22, 17, 13]
  lowC: [3, 4, 6, 8, 12, 16, 19, 19, 16, 12, 8, 4]
  rainDays: [7, 7, 7, 9, 6, 4, 2, 3, 6, 8, 10, 8]
closingDays: Jan 1,Dec 25 off
transport:
  mode: bus
  kmh: 14
  accessMinutes: 14
  advice: >-
    Walk the old centre, and use metro line A for the Vatican and line B for the Colosseum and Testaccio. Tap a bank
    card, one for each person, on the metro, buses and trams; a fare lasts 100 minutes. Take white taxis from a rank
    or by app, since they seldom stop when hailed. Watch your pockets on bus 64 and round Termini.
  links:
    - [Vatican, Tridente, metro, 25]
    - [Vatican, Trevi, metro, 30]
    - [Vatican, Esquilino, metro, 30]
    - [Vatican, San Giovanni, metro, 35]
    - [Vatican, Monti, metro, 35]
    - [Vatican, Ancient Rome, metro, 40]
    - [Vatican, Aventine, metro, 45]
    - [Vatican, Testaccio, metro, 45]
    - [Vatican, Villa Borghese, metro, 40]
    - [Tridente, Esquilino, metro, 20]
    - [Tridente, San Giovanni, metro, 25]
    - [Tridente, Monti, metro, 25]
    - [Tridente, Ancient Rome, metro, 25]
    - [Tridente, Aventine, metro, 30]
    - [Tridente, Testaccio, metro, 35]
    - [Testaccio, Ancient Rome, metro, 25]
    - [Testaccio, Monti, metro, 25]
    - [Testaccio, Esquilino, metro, 25]
    - [Testaccio, Trevi, metro, 35]
    - [Esquilino, Aventine, metro, 25]
    - [Trevi, San Giovanni, metro, 25]
    - [Flaminio, Tridente, tram, 25]
    - [Villa Borghese, Tridente, walk, 15]
    - [Villa Borghese, Trevi, walk, 20]
    - [Aventine, Testaccio, walk, 12]
    - [Appian Way, Ancient Rome, bus, 35]
    - [Appian Way, Aventine, bus, 30]
    - [Appian Way, San Giovanni, bus, 30]
    - [Appian Way, Monti, bus, 45]
    - [Appian Way, Jewish Ghetto, bus, 45]
    - [Appian Way, Centro Storico, bus, 50]
    - [Appian Way, Campo de' Fiori, bus, 50]
    - [Appian Way, Trevi, bus, 50]
    - [Appian Way, Esquilino, bus, 45]
    - [Appian Way, Testaccio, taxi, 20]
    - [Appian Way, Trastevere, taxi, 25]
    - [Appian Way, Tridente, taxi, 35]
    - [Appian Way, Vatican, taxi, 35]
    - [Appian Way, Villa Borghese, taxi, 35]
    - [Appian Way, Flaminio, taxi, 40]
areas:
  - { name: Centro Storico, aka: [Historic centre, Old town, Navona, Pantheon area], at: [41.8990, 12.4755], stay: true,
      about: "The lanes and baroque squares inside the bend of the Tiber, a walk from almost everything." }
  - { name: Monti, aka: [Rione Monti], at: [41.8950, 12.4915], stay: true,
      about: "Ancient Rome's slum, now ivy, vintage shops and wine bars a few minutes from the Forum." }
  - { name: Trastevere, aka: [Gianicolo], at: [41.8895, 12.4700], stay: true,
      about: "Ochre lanes across the river, sleepy in the morning and loud until late." }
  - { name: Tridente, aka: [Spagna, Campo Marzio, Spanish Steps area], at: [41.9070, 12.4795], stay: true,
      about: Three straight shopping streets between Piazza del Popolo and the Spanish Steps. }
  - { name: Ancient Rome, aka: [Colosseo, Campitelli, Capitoline], at: [41.8915, 12.4875],
      about: "The valley of the Forum, from the Capitol to the Colosseum, with little shade." }
  - { name: Vatican, aka: [Vatican City, Vaticano, Borgo, Prati], at: [41.9040, 12.4590],
      about: "The pope's walled state, and the orderly streets of Borgo and Prati outside its gates." }
  - { name: Trevi, aka: [Quirinale, Barberini], at: [41.9015, 12.4855],
      about: "Princely palaces on the slope of the Quirinal, round the busiest fountain in the world." }
  - { name: Campo de' Fiori, aka: [Regola], at: [41.8952, 12.4718],
      about: "Streets named after old trades, between the market square and Via Giulia." }
  - { name: Jewish Ghetto, aka: [Ghetto, Jewish Quarter, Sant'Angelo], at: [41.8925, 12.4778],
      about: A few blocks by the river that are home to the oldest Jewish community in western Europe. }
  - { name: Esquilino, aka: [Termini, Esquiline, Repubblica], at: [41.8990, 12.4995],
      about: "The scruffy, handy district round the main station, with cheap hotels and great mosaics." }
  - { name: San Giovanni, aka: [Lateran, Celio, Caelian Hill], at: [41.8875, 12.5010],
      about: Early churches on the quiet hill behind the Colosseum. }
  - { name: Aventine, aka: [Aventino, Ripa], at: [41.8840, 12.4830],
      about: A hill of convents and gardens above the Circus Maximus. }
  - { name: Testaccio, aka: [Ostiense], at: [41.8765, 12.4770],
      about: "The old slaughterhouse quarter where Roman cooking was formed, running south into industrial Ostiense." }
  - { name: Villa Borghese, aka: [Pinciano], at: [41.9135, 12.4865],
      about: "A cardinal's estate turned public park, with museums among its pines." }
  - { name: Flaminio, aka: [Foro Italico], at: [41.9285, 12.4680],
      about: A calm northern district of modern architecture and stadiums. }
  - { name: Appian Way, aka: [Via Appia, Appia Antica], at: [41.8570, 12.5150],
      about: "Tombs, catacombs and sheep pasture just outside the city walls." }
hubs:
  - { name: Fiumicino Airport, aka: [Leonardo da Vinci Airport, Aeroporto di Roma-Fiumicino, Rome Fiumicino],
      is: airport, code: FCO, at: [41.7945, 12.2510], by: train, minutes: 65,
      how: "The Leonardo Express reaches Termini in 32 minutes, every quarter of an hour. Official white taxis charge a fixed fare to the centre." }
  - { name: Ciampino Airport, aka: [Aeroporto di Roma-Ciampino, Rome Ciampino, G. B. Pastine Airport],
      is: airport, code: CIA, at: [41.7994, 12.5910], by: bus, minutes: 60,
      how: Shuttle coaches take about 40 minutes to Termini. City taxis have a fixed fare to anywhere inside the walls. }
  - { name: Termini station, aka: [Roma Termini, Stazione Termini, Termini],
      is: station, at: [41.9010, 12.5017], by: bus, minutes: 25,
      how: "Both main metro lines cross here, and buses 40 and 64 run from the forecourt to the old centre." }
  - { name: Tiburtina station, aka: [Roma Tiburtina, Stazione Tiburtina, Tiburtina],
      is: station, at: [41.9106, 12.5308], by: metro, minutes: 35,
      how: Line B reaches Termini in four stops and the Colosseum in six. }
  - { name: Ostiense station, aka: [Roma Ostiense, Stazione Ostiense],
      is: station, at: [41.8722, 12.4845], by: metro, minutes: 30,
      how: A passage leads to Piramide on line B. Local trains for Fiumicino and Civitavecchia stop here. }
  - { name: Trastevere station, aka: [Roma Trastevere, Stazione Trastevere],
      is: station, at: [41.8725, 12.4660], by: tram, minutes: 30,
      how: Tram 8 runs through Trastevere to Piazza Venezia. Local trains for Fiumicino stop here. }
  - { name: San Pietro station, aka: [Roma San Pietro, Stazione San Pietro],
      is: station, at: [41.8962, 12.4545], by: bus, minutes: 25,
      how: "Bus 64 runs to the old centre, and St Peter's is ten minutes away on foot." }
  - { name: Tiburtina coach station, aka: [Autostazione Tibus, Tibus, Tiburtina bus station],
      is: coach, at: [41.9095, 12.5275], by: metro, minutes: 35,
      how: Cross the square to the railway station and take metro line B. }
  - { name: Civitavecchia port, aka: [Porto di Civitavecchia, Civitavecchia, Rome cruise port],
      is: port, at: [42.0960, 11.7880], by: train, minutes: 120,
      how: "Take the shuttle to Civitavecchia station, and a regional train to San Pietro or Termini in 60 to 80 minutes." }
dishes:
  - { name: carbonara, for: meal, about: "Pasta with egg yolk, pecorino, pepper and crisp cured pork cheek, and never cream." }
  - { name: cacio e pepe, for: meal, diets: [vegetarian], about: "Square-cut tonnarelli in a sauce of nothing but sheep's cheese, pepper and cooking water." }
  - { name: amatriciana, for: meal, about: "Bucatini or rigatoni with tomato, cured pork cheek and pecorino." }
  - { name: carciofi alla giudia, for: meal, diets: [vegetarian, vegan], about: "Whole artichokes fried until the leaves shatter, at their best from February to April." }
  - { name: saltimbocca, for: meal, about: "Thin veal pinned with ham and sage, and cooked in white wine." }
  - { name: coda alla vaccinara, for: meal, about: "Oxtail stewed for hours with tomato and celery, a slaughtermen's dish from Testaccio." }
  - { name: supplì, for: snack, about: "Fried rolls of rice and ragù with a string of mozzarella inside, ordered before a pizza." }
  - { name: pizza al taglio, for: snack, diets: [vegetarian], about: "Pizza from a long tray, cut with scissors to the size that you point at and sold by weight." }
  - { name: a maritozzo, for: snack, diets: [vegetarian], about: "A soft breakfast bun, split and overfilled with whipped cream." }
  - { name: a glass of Frascati, for: drink, about: The dry white wine of the volcanic hills south-east of the city. }
sights:
  - { name: Colosseum, aka: [Colosseo, Coliseum, Flavian Amphitheatre],
      is: ruins, area: Ancient Rome, at: [41.8902, 12.4922], fame: 5, minutes: 100, tags: [history, architecture], setting: outdoor, price: 2,
      hours: "08:30-16:30; Mar 29-Sep 08:30-19:15; Oct 1-Oct 24 08:30-18:30; Dec 25 off", best: morning, kids: great, effort: moderate, book: required, everyDay: true,
      why: "The arena that held 50,000 Romans",
      about: "The amphitheatre opened in AD 80, its floor now gone to show the passages where beasts and gladiators waited.",
      tip: Named tickets go on sale 30 days ahead and include the Forum and the Palatine. Bring ID. }
  - { name: Vatican Museums and Sistine Chapel, aka: [Vatican Museums, Musei Vaticani, Sistine Chapel, Cappella Sistina, the Vatican],
      is: museum, area: Vatican, at: [41.9065, 12.4536], fame: 5, minutes: 210, tags: [art, history, religion], setting: indoor, price: 3,
      hours: "Mo-Sa 08:00-20:00; Jan 6,Feb 11,Mar 19,May 1,Jun 29,Aug 14-Aug 16,Nov 1,Dec 8,Dec 26 off", best: morning, effort: moderate, book: required,
      why: Michelangelo's ceiling and Raphael's rooms,
      about: "Five centuries of papal collecting, on a long one-way route from Greek marbles to the chapel where popes are elected.",
      tip: "Book on the official site as soon as you have dates. St Peter's is a 15-minute walk round the walls, with its own queue." }
  - { name: St Peter's Basilica, aka: [Basilica di San Pietro, Saint Peter's Basilica, St Peter's, San Pietro in Vaticano],
      is: church, area: Vatican, at: [41.9022, 12.4539], fame: 5, minutes: 105, tags: [religion, art, architecture], setting: indoor, price: 0,
      hours: "07:00-19:00; We 12:30-19:00; Su 13:00-19:00",
      why: "The Pietà, in the largest church of all",
      about: "A basilica built over the apostle's grave by Bramante, Michelangelo and Bernini, among others.",
      tip: "It is free, but security can take an hour. Papal events often close it on Wednesday and Sunday mornings." }
  - { name: Roman Forum and Palatine Hill, aka: [Roman Forum, Foro Romano, the Forum, Palatine Hill, Palatino],
      is: ruins, area: Ancient Rome, at: [41.8918, 12.4863], fame: 5, minutes: 150, tags: [history, architecture, views], setting: outdoor, price: 2,
      hours: "09:00-16:30; Mar 29-Sep 09:00-19:15; Oct 1-Oct 24 09:00-18:30; Dec 25 off", effort: moderate, book: required, everyDay: true,
      why: The streets that Caesar and Cicero walked,
      about: "The temples, arches and Senate house of the ancient centre, below the hill on which the emperors lived.",
      tip: "Go on the same day as the Colosseum, whose ticket it shares. There is little shade, but the fountains are drinkable." }
  - { name: Pantheon, aka: [Santa Maria ad Martyres, La Rotonda],
      is: landmark, area: Centro Storico, at: [41.8986, 12.4769], fame: 5, minutes: 45, tags: [architecture, history, religion], setting: indoor, price: 1,
      hours: "Mo-Fr 09:00-19:00; Sa 09:00-16:00; Su 12:00-19:00; Aug 15 off", book: advised,
      why: "A 1,900-year-old dome, open to the sky",
      about: "Hadrian's temple, still under the largest unreinforced concrete dome ever built, with Raphael's tomb.",
      tip: Buy online to miss the queue across the square. Visits pause for Mass at weekends. }
  - { name: Trevi Fountain, aka: [Fontana di Trevi, the Trevi],
      is: landmark, area: Trevi, at: [41.9009, 12.4833], fame: 5, minutes: 30, tags: [architecture, art], setting: outdoor, price: 0,
      hours: "24/7", best: morning, kids: great,
      why: A palace wall that turns into a waterfall,
      about: Oceanus and his sea horses fill a small square at the end of an aqueduct built in 19 BC.,
      tip: "It is only calm before 08:30. The view from the square is free, with a small charge by day to go down to the basin." }
  - { name: Piazza Navona, aka: [Navona Square, Fountain of the Four Rivers],
      is: square, area: Centro Storico, at: [41.8990, 12.4731], fame: 4, minutes: 35, tags: [architecture, art, local-life], setting: outdoor, price: 0,
      hours: "24/7",
      why: Bernini's fountain on a Roman running track,
      about: "A long baroque square that keeps the outline of Domitian's stadium, overlooked by Borromini's Sant'Agnese." }
  - { name: Borghese Gallery, aka: [Galleria Borghese, the Borghese, Borghese Museum],
      is: gallery, area: Villa Borghese, at: [41.9142, 12.4921], fame: 4, minutes: 120, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 09:00-19:00", book: required,
      why: Bernini turning marble into flesh,
      about: "A cardinal's pleasure house with Apollo and Daphne, six Caravaggios and Canova's Pauline Bonaparte.",
      tip: Visits are two-hour slots that sell out weeks ahead. Arrive 30 minutes early to hand in bags. }
  - { name: Spanish Steps, aka: [Scalinata di Trinità dei Monti, Piazza di Spagna, Trinità dei Monti],
      is: landmark, area: Tridente, at: [41.9060, 12.4828], fame: 4, minutes: 30, tags: [architecture, views, shopping], setting: outdoor, price: 0,
      hours: "24/7",
      why: A rococo staircase above the fashion streets,
      about: A sweep of 135 steps from a fountain shaped like a sinking boat up to a French church.,
      tip: Sitting on the steps can bring a fine. }
  - { name: Trastevere lanes, aka: [Trastevere, Trastevere walk],
      is: quarter, area: Trastevere, at: [41.8905, 12.4700], fame: 4, minutes: 75, tags: [local-life, history, food], setting: outdoor, price: 0,
      hours: "24/7", best: afternoon,
      why: "Ivy, cobbles and washing overhead",
      about: "A medieval quarter of small squares and shuttered houses, reached by the footbridge of Ponte Sisto.",
      tip: "The half east of Viale di Trastevere, round Piazza in Piscinula, is far quieter." }
  - { name: Castel Sant'Angelo, aka: [Mausoleum of Hadrian, Castle of the Holy Angel, Hadrian's Tomb],
      is: castle, area: Vatican, at: [41.9031, 12.4663], fame: 4, minutes: 95, tags: [history, views, architecture], setting: mixed, price: 2,
      hours: "Tu-Su 09:00-19:30", kids: great, effort: moderate, book: advised, best: afternoon,
      why: An emperor's tomb turned papal fortress,
      about: "A spiral ramp climbs through Hadrian's mausoleum to cannon, frescoed apartments and a roof facing St Peter's.",
      tip: "Approach over Ponte Sant'Angelo, between Bernini's angels." }
  - { name: St Peter's Square, aka: [Piazza San Pietro, Saint Peter's Square],
      is: square, area: Vatican, at: [41.9022, 12.4572], fame: 4, minutes: 25, tags: [architecture, religion], setting: outdoor, price: 0,
      hours: "24/7",
      why: Bernini's embrace of 284 columns,
      about: "The oval forecourt of the basilica, where the pope gives a blessing at noon on Sundays.",
      tip: "Stand on the disc between the obelisk and either fountain, and the four rows of columns line up as one." }
  - { name: Villa Borghese gardens, aka: [Villa Borghese, Borghese Gardens, Borghese Park],
      is: park, area: Villa Borghese, at: [41.9135, 12.4845], fame: 4, minutes: 75, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "24/7", kids: great, best: afternoon,
      why: Umbrella pines and a rowing lake,
      about: "Eighty hectares of avenues and mock temples, with bicycles and pedal carts for hire." }
  - { name: Capitoline Museums, aka: [Musei Capitolini, Capitoline Museum],
      is: museum, area: Ancient Rome, at: [41.8930, 12.4827], fame: 4, minutes: 130, tags: [art, history], setting: indoor, price: 2,
      hours: "09:30-19:30; Dec 24,Dec 31 09:30-14:00; May 1 off",
      why: The she-wolf and Constantine's giant head,
      about: "A public collection since 1471, with the Dying Gaul and the bronze Marcus Aurelius.",
      tip: The tunnel between the two palaces leads to a gallery that looks straight down the Forum. }
  - { name: Vittoriano, aka: [Victor Emmanuel II Monument, Altare della Patria, Altar of the Fatherland, Piazza Venezia, the Wedding Cake],
      is: viewpoint, area: Ancient Rome, at: [41.8946, 12.4831], fame: 4, minutes: 55, tags: [views, history, architecture], setting: outdoor, price: 2,
      hours: "09:30-19:30", best: sunset, effort: moderate,
      why: Every dome in Rome from one roof,
      about: "A huge white monument to Italy's first king, with a glass lift to the chariots on top.",
      tip: The stairs and the middle terrace are free. }
  - { name: Santa Maria Maggiore, aka: [Basilica di Santa Maria Maggiore, St Mary Major],
      is: church, area: Esquilino, at: [41.8976, 12.4985], fame: 4, minutes: 55, tags: [religion, art, architecture], setting: indoor, price: 0,
      hours: "07:00-19:00", everyDay: true,
      why: Fifth-century mosaics under a gold ceiling,
      about: "The best preserved of the four papal basilicas, where both Bernini and Pope Francis are buried." }
  - { name: St Peter's dome, aka: [Cupola di San Pietro, Dome of St Peter's, the Cupolone],
      is: viewpoint, area: Vatican, at: [41.9022, 12.4533], fame: 3, minutes: 75, tags: [views, architecture], setting: mixed, price: 2,
      hours: "07:30-17:00; We,Su 13:00-17:00; Apr-Sep Mo,Tu,Th-Sa 07:30-18:00", effort: hard, daylight: true,
      why: A climb inside Michelangelo's dome,
      about: A stair of 551 steps leans between the dome's two shells to a lantern high above the square.,
      tip: "The lift saves only the first 231 steps. You come down inside the basilica, so climb first." }
  - { name: Campo de' Fiori market, aka: [Campo de' Fiori, Campo dei Fiori],
      is: market, area: Campo de' Fiori, at: [41.8956, 12.4722], fame: 3, minutes: 35, tags: [food, local-life, history], setting: outdoor, price: 0,
      hours: "Mo-Sa 07:30-14:00", best: morning,
      why: Artichokes and flowers round a heretic,
      about: "A market since 1869, now half souvenirs, under the statue of Giordano Bruno, who was burnt here." }
  - { name: Santa Maria in Trastevere, aka: [Basilica di Santa Maria in Trastevere, Our Lady in Trastevere],
      is: church, area: Trastevere, at: [41.8894, 12.4697], fame: 3, minutes: 30, tags: [religion, art], setting: indoor, price: 0,
      hours: "07:30-20:30; Aug 08:00-12:00,16:00-20:30", everyDay: true,
      why: An apse of twelfth-century gold,
      about: "One of the city's oldest churches, held up by columns taken from Roman baths." }
  - { name: San Clemente, aka: [Basilica di San Clemente, Basilica of San Clemente, San Clemente al Laterano],
      is: church, area: San Giovanni, at: [41.8894, 12.4976], fame: 3, minutes: 65, tags: [history, religion, art], setting: indoor, price: 2,
      hours: "Mo-Sa 09:00-12:30,14:00-18:00; Su 12:00-18:00", book: advised,
      why: "Three layers of Rome, one under another",
      about: "A medieval church stands on a fourth-century one, which stands on a temple of Mithras beside a running stream." }
  - { name: Portico of Octavia and the Ghetto, aka: [Jewish Ghetto, Roman Ghetto, Portico d'Ottavia, Theatre of Marcellus],
      is: quarter, area: Jewish Ghetto, at: [41.8925, 12.4782], fame: 3, minutes: 55, tags: [history, local-life, food], setting: outdoor, price: 0,
      hours: "24/7",
      why: Two thousand years of Jewish Rome,
      about: "Streets walled in from 1555, between the Turtle Fountain and a Roman theatre with flats on top." }
  - { name: San Luigi dei Francesi, aka: [Church of St Louis of the French, Contarelli Chapel],
      is: church, area: Centro Storico, at: [41.8996, 12.4746], fame: 3, minutes: 25, tags: [art, religion], setting: indoor, price: 0,
      hours: "Mo-Sa 09:30-12:15,14:30-18:30; Su 14:30-18:30",
      why: Three Caravaggios for the price of a coin,
      about: "The French church in Rome, whose last chapel on the left holds the Calling of St Matthew." }
  - { name: Orange Garden and Aventine Keyhole, aka: [Giardino degli Aranci, Orange Garden, Aventine Keyhole, Parco Savello],
      is: viewpoint, area: Aventine, at: [41.8850, 12.4803], fame: 3, minutes: 55, tags: [views, nature], setting: outdoor, price: 0,
      hours: "07:00-18:00; Mar,Sep 07:00-20:00; Apr-Aug 07:00-21:00", best: sunset, daylight: true, everyDay: true,
      why: "St Peter's, framed by pines and a keyhole",
      about: "A walled terrace above the Tiber, along the street from the Knights of Malta's famous door.",
      tip: "Between the two, step into Santa Sabina, hardly altered since the fifth century." }
  - { name: Janiculum Terrace, aka: [Gianicolo, Janiculum Hill, Janiculum, Piazzale Garibaldi],
      is: viewpoint, area: Trastevere, at: [41.8916, 12.4614], fame: 3, minutes: 55, tags: [views, history], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, effort: moderate,
      why: "The whole city, with mountains behind",
      about: A ridge above Trastevere with Garibaldi on horseback and a cannon that is fired at noon.,
      tip: "Walk up by the great Acqua Paola fountain, or take bus 115." }
  - { name: Pincio Terrace, aka: [Terrazza del Pincio, Pincian Hill, Pincio],
      is: viewpoint, area: Tridente, at: [41.9113, 12.4783], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0,
      hours: "24/7", best: sunset, effort: moderate,
      why: Rooftops stretching west to St Peter's,
      about: "A balustrade above Piazza del Popolo, ten level minutes from the top of the Spanish Steps." }
  - { name: Piazza del Popolo, aka: [People's Square],
      is: square, area: Tridente, at: [41.9107, 12.4764], fame: 3, minutes: 20, tags: [architecture, history], setting: outdoor, price: 0,
      hours: "24/7",
      why: Twin churches and a pharaoh's obelisk,
      about: "The great oval inside the northern gate, which was most travellers' first sight of Rome." }
  - { name: Baths of Caracalla, aka: [Terme di Caracalla, Caracalla Baths],
      is: ruins, area: Aventine, at: [41.8792, 12.4928], fame: 3, minutes: 85, tags: [history, architecture], setting: outdoor, price: 1,
      hours: "Tu-Su 09:00-16:30; Mar Tu-Su 09:00-17:30; Apr-Sep Tu-Su 09:00-19:00; Oct 1-Oct 24 Tu-Su 09:00-18:30",
      why: Towering ruins with room to breathe,
      about: "Brick halls 30 metres high and patches of mosaic floor, from baths that took 1,600 people at a time." }
  - { name: Via Appia Antica, aka: [Appian Way, Old Appian Way, Tomb of Caecilia Metella],
      is: hike, area: Appian Way, at: [41.8520, 12.5208], fame: 3, minutes: 120, tags: [history, nature], setting: outdoor, price: 0,
      hours: "24/7", effort: moderate, kids: great,
      why: Roman paving between tombs and pines,
      about: "The road to Brindisi, begun in 312 BC, still rutted by cart wheels as it runs out into the fields.",
      tip: "The best stretch starts at the tomb of Cecilia Metella, where bicycles are for hire. Nearer town it is all traffic." }
  - { name: Catacombs of St Callixtus, aka: [Catacombe di San Callisto, Catacomb of Callixtus, the Catacombs],
      is: landmark, area: Appian Way, at: [41.8588, 12.5110], fame: 3, minutes: 65, tags: [history, religion], setting: indoor, price: 2,
      hours: "Th-Tu 09:00-12:00,14:00-17:00; Jan 15-Feb 20 off", effort: moderate,
      why: "Early Christian tombs, four levels deep",
      about: "A guided walk through a little of 20 kilometres of burial galleries, including the crypt of the third-century popes.",
      tip: "It is 15°C below ground. When it is shut, San Sebastiano along the road is usually open." }
  - { name: St John Lateran, aka: [San Giovanni in Laterano, Archbasilica of Saint John Lateran, Lateran Basilica],
      is: church, area: San Giovanni, at: [41.8859, 12.5057], fame: 3, minutes: 55, tags: [religion, architecture, history], setting: indoor, price: 0,
      hours: "07:00-18:30", everyDay: true,
      why: Rome's real cathedral,
      about: "The popes' seat for a thousand years, with giant apostles in Borromini's nave and bronze doors from the ancient Senate.",
      tip: "Across the road, pilgrims climb the Holy Stairs on their knees." }
  - { name: Doria Pamphilj Gallery, aka: [Galleria Doria Pamphilj, Palazzo Doria Pamphilj],
      is: gallery, area: Centro Storico, at: [41.8979, 12.4813], fame: 3, minutes: 85, tags: [art, architecture, history], setting: indoor, price: 2,
      hours: "Mo,Tu,Th 09:00-19:00; Fr-Su 10:00-20:00", kids: dull, book: advised,
      why: "Velázquez's pope, in a family palace",
      about: "Mirrored galleries hung frame to frame as they were in the 1760s, with early Caravaggios." }
  - { name: Via dei Fori Imperiali, aka: [Imperial Forums, Fori Imperiali, Trajan's Column, Trajan's Forum],
      is: landmark, area: Ancient Rome, at: [41.8942, 12.4855], fame: 3, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0,
      hours: "24/7",
      why: "The emperors' forums, from the pavement",
      about: "An avenue from Trajan's Column to the Colosseum, with the ruins in full view on either side." }
  - { name: Monti lanes, aka: [Monti, Via del Boschetto, Via Urbana],
      is: quarter, area: Monti, at: [41.8955, 12.4910], fame: 3, minutes: 55, tags: [shopping, local-life], setting: outdoor, price: 0,
      hours: "10:30-20:00", best: afternoon,
      why: Vintage shops and small workshops,
      about: "Jewellers, tailors and second-hand dealers line Via del Boschetto, Via Panisperna and Via Urbana." }
  - { name: Testaccio Market, aka: [Mercato di Testaccio, Nuovo Mercato di Testaccio],
      is: market, area: Testaccio, at: [41.8778, 12.4738], fame: 3, minutes: 55, tags: [food, local-life], setting: indoor, price: 0,
      hours: "Mo-Sa 07:00-15:30", best: morning,
      why: "Where Romans shop, and snack standing up",
      about: "A bright modern hall of butchers, greengrocers and lunch stalls, beside a hill made of broken Roman oil jars." }
  - { name: Sant'Ignazio, aka: [Church of St Ignatius of Loyola, Sant'Ignazio di Loyola],
      is: church, area: Centro Storico, at: [41.8990, 12.4797], fame: 3, minutes: 25, tags: [art, religion], setting: indoor, price: 0,
      hours: "09:00-23:00", everyDay: true,
      why: A dome that is only paint,
      about: Andrea Pozzo's ceiling seems to open on heaven when you stand on the marker in the floor.,
      tip: The long queue inside is only for a mirror; walk past it and look up. }
  - { name: Capuchin Crypt, aka: [Cripta dei Cappuccini, Bone church, Santa Maria della Concezione dei Cappuccini],
      is: museum, area: Trevi, at: [41.9047, 12.4886], fame: 3, minutes: 45, tags: [religion, history], setting: indoor, price: 2,
      hours: "10:00-19:00", kids: dull,
      why: Chapels decorated with friars' bones,
      about: "The remains of some 3,700 friars, arranged into arches and chandeliers beneath a church on Via Veneto." }
  - { name: Palazzo Barberini, aka: [Galleria Nazionale d'Arte Antica, Barberini Palace],
      is: gallery, area: Trevi, at: [41.9032, 12.4902], fame: 3, minutes: 95, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-19:00", kids: dull,
      why: "Caravaggio's Judith, without the crowds",
      about: "Old masters in a papal family's palace, with rival staircases by Bernini and Borromini." }
  - { name: San Pietro in Vincoli, aka: [St Peter in Chains, Michelangelo's Moses],
      is: church, area: Monti, at: [41.8938, 12.4931], fame: 3, minutes: 25, tags: [art, religion], setting: indoor, price: 0,
      hours: "08:00-12:30,15:00-18:00; Apr-Sep 08:00-12:30,15:00-19:00",
      why: Michelangelo's horned Moses,
      about: "A plain church built for St Peter's chains, holding what was finished of the tomb of Julius II." }
  - { name: Mouth of Truth, aka: [Bocca della Verità, Santa Maria in Cosmedin],
      is: landmark, area: Aventine, at: [41.8881, 12.4816], fame: 3, minutes: 35, tags: [history, religion], setting: mixed, price: 0,
      hours: "09:30-17:50", kids: great,
      why: The stone face that bites liars' hands,
      about: "A Roman marble disc, probably a drain cover, in the porch of a medieval church that faces two small temples." }
  - { name: St Paul Outside the Walls, aka: [San Paolo fuori le Mura, Basilica of Saint Paul Outside the Walls],
      is: church, area: Testaccio, at: [41.8587, 12.4773], fame: 3, minutes: 60, tags: [religion, architecture], setting: indoor, price: 0,
      hours: "07:00-18:30", everyDay: true,
      why: Eighty columns and every pope's portrait,
      about: "The vast, quiet basilica over St Paul's tomb, rebuilt to its old plan after a fire in 1823.",
      tip: Take metro line B to Basilica San Paolo. }
  - { name: Palazzo Massimo, aka: [Palazzo Massimo alle Terme, National Roman Museum, Museo Nazionale Romano],
      is: museum, area: Esquilino, at: [41.9013, 12.4983], fame: 3, minutes: 100, tags: [art, history], setting: indoor, price: 2,
      hours: "Tu-Su 09:30-19:00", kids: dull,
      why: An empress's painted garden room,
      about: "The finest Roman frescoes and mosaics in the city, and the battered bronze Boxer.",
      tip: "Start on the top floor, with the dining room from Livia's villa." }
  - { name: Santa Maria del Popolo, aka: [Basilica di Santa Maria del Popolo, Cerasi Chapel],
      is: church, area: Tridente, at: [41.9115, 12.4765], fame: 2, minutes: 30, tags: [art, religion], setting: indoor, price: 0,
      hours: "Mo-Sa 10:30-12:00,16:00-18:00; Su 16:30-18:00", kids: dull,
      why: "Caravaggio, Raphael and Bernini in one nave",
      about: "A small church by the city gate, with the Conversion of St Paul to the left of the altar." }
  - { name: Santa Maria della Vittoria, aka: [Ecstasy of Saint Teresa, Cornaro Chapel],
      is: church, area: Esquilino, at: [41.9046, 12.4943], fame: 2, minutes: 20, tags: [art, religion], setting: indoor, price: 0,
      hours: "Mo-Sa 09:00-12:00,16:00-18:00; Su 16:00-18:00", kids: dull,
      why: Bernini's swooning St Teresa,
      about: "A side chapel staged like a theatre, with the donors watching from marble boxes." }
  - { name: Villa Farnesina, aka: [La Farnesina],
      is: palace, area: Trastevere, at: [41.8936, 12.4674], fame: 2, minutes: 55, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Mo-Sa 09:00-14:00", best: morning, kids: dull,
      why: Raphael's frescoes for a banker's parties,
      about: A Renaissance riverside villa painted with Galatea and the wedding of Cupid and Psyche. }
  - { name: Trajan's Market, aka: [Mercati di Traiano, Museum of the Imperial Forums],
      is: museum, area: Monti, at: [41.8957, 12.4862], fame: 2, minutes: 75, tags: [history, architecture, views], setting: mixed, price: 2,
      hours: "09:30-19:30; May 1 off",
      why: "A Roman street, several storeys high",
      about: "A curved brick complex of halls and shopfronts, with terraces over the forums." }
  - { name: Domus Aurea, aka: [Nero's Golden House, Golden House],
      is: ruins, area: Ancient Rome, at: [41.8914, 12.4953], fame: 2, minutes: 90, tags: [history, art], setting: indoor, price: 3,
      hours: "Fr-Su 09:15-17:00", book: required,
      why: Nero's buried palace,
      about: A guided tour of frescoed halls that later emperors filled with earth and built over.,
      tip: "It is cold and damp inside, even in August." }
  - { name: Palazzo Valentini Roman Houses, aka: [Domus Romane di Palazzo Valentini, Palazzo Valentini],
      is: ruins, area: Trevi, at: [41.8965, 12.4840], fame: 2, minutes: 75, tags: [history, science], setting: indoor, price: 2,
      hours: "We-Mo 10:00-19:00; May 1 off", kids: great, book: required,
      why: Roman villas rebuilt in light,
      about: "You walk on glass above two excavated houses, while projections put back their walls and pools." }
  - { name: Galleria Colonna, aka: [Palazzo Colonna, Colonna Gallery],
      is: palace, area: Trevi, at: [41.8977, 12.4845], fame: 2, minutes: 85, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Sa 09:15-13:15", best: morning, kids: dull, book: advised,
      why: The gilded hall from Roman Holiday,
      about: "The state rooms of a family that has lived here for eight centuries, with a cannonball lodged in the steps." }
  - { name: Ara Pacis, aka: [Museo dell'Ara Pacis, Altar of Augustan Peace],
      is: museum, area: Tridente, at: [41.9061, 12.4755], fame: 2, minutes: 45, tags: [history, art], setting: indoor, price: 2,
      hours: "09:30-19:30; May 1 off", kids: dull,
      why: "Augustus and his family, carved in 9 BC",
      about: "A marble altar to peace, in a glass pavilion beside the emperor's mausoleum." }
  - { name: Via Giulia and Piazza Farnese, aka: [Via Giulia, Piazza Farnese, Palazzo Farnese],
      is: quarter, area: Campo de' Fiori, at: [41.8950, 12.4700], fame: 2, minutes: 40, tags: [architecture, history], setting: outdoor, price: 0,
      hours: "24/7",
      why: A calm Renaissance street behind the market,
      about: "A straight kilometre of palaces, starting by the one that Michelangelo finished for the Farnese." }
  - { name: Largo di Torre Argentina, aka: [Largo Argentina, Area Sacra, Cat sanctuary],
      is: ruins, area: Jewish Ghetto, at: [41.8954, 12.4769], fame: 2, minutes: 25, tags: [history, animals], setting: outdoor, price: 0,
      hours: "24/7", kids: great,
      why: "Where Caesar fell, and cats now sunbathe",
      about: "Four republican temples sunk in a busy square, easily seen from the railings, with a cat shelter in one corner." }
  - { name: Great Synagogue and Jewish Museum, aka: [Great Synagogue of Rome, Tempio Maggiore, Jewish Museum of Rome, Museo Ebraico di Roma],
      is: synagogue, area: Jewish Ghetto, at: [41.8920, 12.4780], fame: 2, minutes: 75, tags: [religion, history], setting: indoor, price: 2,
      hours: "Su-Th 10:00-17:00; Fr 09:00-14:00; Apr-Sep Su-Th 10:00-18:00; Apr-Sep Fr 10:00-16:00",
      why: Silks and silver saved from the ghetto,
      about: "The community's museum, with a visit to the square-domed synagogue of 1904.",
      tip: It closes on Jewish holidays. }
  - { name: Tiber Island, aka: [Isola Tiberina, Ponte Fabricio],
      is: landmark, area: Jewish Ghetto, at: [41.8906, 12.4775], fame: 2, minutes: 20, tags: [history, views], setting: outdoor, price: 0,
      hours: "24/7",
      why: Cross a bridge in use since 62 BC,
      about: A boat-shaped island that has been a place of healing since the Romans built a temple to Aesculapius on it. }
  - { name: Circus Maximus, aka: [Circo Massimo],
      is: ruins, area: Aventine, at: [41.8860, 12.4853], fame: 2, minutes: 25, tags: [history, sport], setting: outdoor, price: 0,
      hours: "24/7",
      why: "The chariot track, below the palaces",
      about: "A grassy hollow 600 metres long, with the best view of the Palatine's brick arches." }
  - { name: Centrale Montemartini, aka: [Montemartini Museum],
      is: museum, area: Testaccio, at: [41.8669, 12.4780], fame: 2, minutes: 75, tags: [art, history, science], setting: indoor, price: 2,
      hours: "Tu-Su 09:00-19:00; May 1 off",
      why: Marble gods among diesel engines,
      about: "Classical statues from the Capitoline collection, set out in the city's first public power station." }
  - { name: Non-Catholic Cemetery, aka: [Protestant Cemetery, Cimitero Acattolico, Pyramid of Cestius, Keats's grave],
      is: garden, area: Testaccio, at: [41.8763, 12.4797], fame: 2, minutes: 45, tags: [history, nature], setting: outdoor, price: 0,
      hours: "Mo-Sa 09:00-17:00; Su 09:00-13:00", kids: dull,
      why: "Keats and Shelley, beside a pyramid",
      about: "Cypresses, violets and cats, between the city wall and a Roman magistrate's Egyptian tomb." }
  - { name: National Gallery of Modern Art, aka: [Galleria Nazionale d'Arte Moderna, La Galleria Nazionale, GNAM],
      is: gallery, area: Villa Borghese, at: [41.9170, 12.4821], fame: 2, minutes: 95, tags: [art], setting: indoor, price: 2,
      hours: "Tu-Su 09:00-19:00", kids: dull,
      why: "Klimt, De Chirico and the Futurists",
      about: "Two centuries of mostly Italian art in bright, uncrowded halls at the edge of the park." }
  - { name: MAXXI, aka: [National Museum of 21st Century Arts, Museo nazionale delle arti del XXI secolo],
      is: gallery, area: Flaminio, at: [41.9282, 12.4665], fame: 2, minutes: 95, tags: [art, architecture], setting: indoor, price: 2,
      hours: "Tu-Su 11:00-19:00",
      why: Zaha Hadid's ribbons of concrete,
      about: "Changing shows of new art and architecture, reached by black staircases that cross in mid-air." }
  - { name: Botanical Garden, aka: [Orto Botanico di Roma, Orto Botanico],
      is: garden, area: Trastevere, at: [41.8925, 12.4650], fame: 2, minutes: 65, tags: [nature], setting: outdoor, price: 1,
      hours: "09:00-17:30; Apr-Oct 09:00-18:30",
      why: Bamboo groves behind Trastevere,
      about: "The grounds of Palazzo Corsini, climbing the Janiculum through palms to a Japanese garden." }
  - { name: Villa Doria Pamphilj, aka: [Villa Pamphili, Villa Doria Pamphili],
      is: park, area: Trastevere, at: [41.8865, 12.4500], fame: 1, minutes: 85, tags: [nature, local-life], setting: outdoor, price: 0,
      hours: "07:00-18:00; Mar,Sep 07:00-20:00; Apr-Aug 07:00-21:00", effort: moderate, everyDay: true,
      why: Pine woods where Romans spend Sunday,
      about: "A huge, half-wild estate behind the Janiculum, with a baroque villa and a lake of terrapins." }
  - { name: Quartiere Coppedè, aka: [Coppedè, Piazza Mincio],
      is: quarter, area: Villa Borghese, at: [41.9187, 12.5023], fame: 1, minutes: 35, tags: [architecture], setting: outdoor, price: 0,
      hours: "24/7", daylight: true,
      why: Fairy-tale houses round a frog fountain,
      about: "A few 1920s blocks on which one architect piled turrets, frescoes and an outdoor chandelier." }
  - { name: Via del Corso and Via Condotti, aka: [Via del Corso, Via Condotti, Via Margutta],
      is: quarter, area: Tridente, at: [41.9052, 12.4800], fame: 2, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0,
      hours: "10:00-20:00", best: afternoon,
      why: "Italian fashion, from chains to couture",
      about: "The high street and the luxury one that crosses it, with the painters' Via Margutta for relief." }
  - { name: Porta Portese Market, aka: [Porta Portese, Mercato di Porta Portese],
      is: market, area: Trastevere, at: [41.8825, 12.4730], fame: 2, minutes: 85, tags: [shopping, local-life], setting: outdoor, price: 0,
      hours: "Su 07:00-14:00", best: morning,
      why: Rome's sprawling Sunday flea market,
      about: "More than a kilometre of cheap clothes, with records, prints and junk in the side streets.",
      tip: Keep your wallet in a front pocket. }
  - { name: Trionfale Market, aka: [Mercato Trionfale],
      is: market, area: Vatican, at: [41.9097, 12.4520], fame: 1, minutes: 40, tags: [food, local-life], setting: indoor, price: 0,
      hours: "Mo-Sa 07:00-14:00", best: morning,
      why: Porchetta and pecorino at local prices,
      about: "More than 200 food stalls in a plain hall, five minutes from the door of the Vatican Museums." }
  - { name: Explora, aka: [Explora Children's Museum, Museo dei Bambini di Roma],
      is: museum, area: Tridente, at: [41.9157, 12.4738], fame: 1, minutes: 105, tags: [science], setting: indoor, price: 2,
      hours: "Tu-Su 10:00-13:45,15:00-18:45; Aug 13-Aug 17 off", kids: great, book: required,
      why: A play town for the under-tens,
      about: "A former tram depot with water games, a supermarket and a fire engine, visited in timed sessions." }
  - { name: Bioparco, aka: [Bioparco di Roma, Rome Zoo, the zoo],
      is: zoo, area: Villa Borghese, at: [41.9172, 12.4878], fame: 2, minutes: 150, tags: [animals, nature], setting: outdoor, price: 2,
      hours: "09:30-17:00; Apr-Oct 09:30-18:00; Dec 25 off", kids: great, everyDay: true,
      why: "Giraffes and lemurs, for a day off ruins",
      about: "The city's zoo of 1911, in a shady corner of the Borghese park." }
  - { name: Gladiator School, aka: [Scuola Gladiatori Roma, Gruppo Storico Romano],
      is: activity, area: Appian Way, at: [41.8700, 12.5020], fame: 1, minutes: 120, tags: [history, sport, adventure], setting: mixed, price: 4,
      hours: "09:00-19:00", kids: great, book: required, daylight: true, effort: moderate,
      why: "A tunic, a wooden sword and a lesson",
      about: "Re-enactors show their armour and then teach the basic moves in a sand arena, from about age six." }
  - { name: Leonardo da Vinci Experience, aka: [Leonardo da Vinci Museum],
      is: museum, area: Vatican, at: [41.9027, 12.4615], fame: 1, minutes: 50, tags: [science, art], setting: indoor, price: 2,
      hours: "09:00-19:00", kids: great,
      why: "Leonardo's machines, built full size",
      about: "A small private display of flying machines and war engines made from his notebooks, with copies of the paintings." }
  - { name: Fountains by night, aka: [Rome by night, Evening passeggiata, Trevi Fountain at night],
      is: quarter, area: Centro Storico, at: [41.8998, 12.4793], fame: 3, minutes: 60, tags: [architecture, local-life], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: "The great squares, floodlit and cooler",
      about: A stroll from Piazza Navona past the Pantheon and the columns of Piazza di Pietra to the Trevi Fountain. }
  - { name: Trastevere bars, aka: [Piazza Trilussa, Trastevere nightlife],
      is: nightlife, area: Trastevere, at: [41.8917, 12.4700], fame: 3, minutes: 90, tags: [nightlife, local-life], setting: mixed, price: 1,
      hours: "18:00-02:00", best: evening, kids: no,
      why: A beer among the crowd on Piazza Trilussa,
      about: "Buskers play to the fountain steps, with beer bars on Via Benedetta and cheap drinks at Bar San Calisto." }
  - { name: Capitol by night, aka: [Piazza del Campidoglio, Campidoglio, Capitoline Hill, Forum at night],
      is: viewpoint, area: Ancient Rome, at: [41.8933, 12.4830], fame: 3, minutes: 40, tags: [views, history, architecture], setting: outdoor, price: 0,
      hours: "24/7", best: evening,
      why: "The Forum lit up, from Michelangelo's square",
      about: Lanes on either side of the city hall lead to terraces above the floodlit temples. }
  - { name: Monti wine bars, aka: [Piazza della Madonna dei Monti, Monti nightlife],
      is: nightlife, area: Monti, at: [41.8948, 12.4908], fame: 2, minutes: 75, tags: [nightlife, local-life, food], setting: mixed, price: 2,
      hours: "18:00-01:00", best: evening, kids: dull,
      why: A glass by the neighbourhood's fountain,
      about: The quarter gathers on Piazza della Madonna dei Monti and in the old wine shops of Via Panisperna. }
  - { name: Teatro dell'Opera, aka: [Teatro dell'Opera di Roma, Rome Opera House, Teatro Costanzi],
      is: show, area: Esquilino, at: [41.9008, 12.4955], fame: 2, minutes: 180, tags: [music, architecture], setting: indoor, price: 4,
      hours: "Tu-Sa 20:00-23:00; Jul-Sep 15 off", best: evening, kids: dull, book: required,
      why: Opera where Tosca was first sung,
      about: A red and gold house of 1880 behind a stern 1950s front.,
      tip: "There is not a performance every night, so look at the calendar first. Most start at 20:00." }
  - { name: Auditorium Parco della Musica, aka: [Parco della Musica, Accademia di Santa Cecilia],
      is: show, area: Flaminio, at: [41.9290, 12.4746], fame: 2, minutes: 130, tags: [music, architecture], setting: indoor, price: 3,
      hours: "19:30-23:45; Aug off", best: evening, kids: dull, book: required,
      why: A concert in one of Renzo Piano's pods,
      about: Three lead-roofed halls that are home to the Santa Cecilia orchestra and host jazz and pop on most other nights. }
  - { name: Alexanderplatz Jazz Club, aka: [Alexanderplatz],
      is: show, area: Vatican, at: [41.9093, 12.4545], fame: 2, minutes: 110, tags: [music, nightlife], setting: indoor, price: 2,
      hours: "20:00-01:00; Jul-Aug off", best: evening, kids: dull, book: advised,
      why: Rome's oldest jazz cellar,
      about: A basement whose white walls have been signed by the musicians who have played it since 1984. }
  - { name: Jerry Thomas Speakeasy, aka: [The Jerry Thomas Project, Jerry Thomas],
      is: nightlife, area: Campo de' Fiori, at: [41.8975, 12.4675], fame: 2, minutes: 75, tags: [nightlife], setting: indoor, price: 2,
      hours: "21:00-03:00", best: evening, kids: no, book: required,
      why: Old-school cocktails behind a plain door,
      about: "A tiny, dark members' bar on Vicolo Cellini that anyone may join for a few euros." }
  - { name: Via della Pace bars, aka: [Piazza del Fico, Bar del Fico, Via del Governo Vecchio],
      is: nightlife, area: Centro Storico, at: [41.8993, 12.4707], fame: 2, minutes: 75, tags: [nightlife, local-life], setting: mixed, price: 2,
      hours: "18:00-02:00", best: evening, kids: no,
      why: Negronis under a fig tree,
      about: "The lanes just west of Piazza Navona, where drinkers take over from the daytime chess players." }
eateries:
  - { name: Armando al Pantheon, aka: [Da Armando], area: Centro Storico, at: [41.8990, 12.4762], cuisine: [roman, italian], price: 3,
      serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:30-15:00,19:00-23:00; Aug off", book: required,
      why: "The Roman classics, from one family",
      tip: Tables are released online a month ahead and go the same day. }
  - { name: Da Baffetto, aka: [Pizzeria da Baffetto], area: Centro Storico, at: [41.8983, 12.4703], cuisine: [pizza], price: 1,
      serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 12:00-15:30,18:30-23:30", kids: great,
      why: "Thin, charred Roman pizza, served briskly" }
  - { name: Da Francesco, area: Centro Storico, at: [41.8993, 12.4705], cuisine: [roman, pizza], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:30",
      why: Pizza and pasta on Piazza del Fico }
  - { name: Cul de Sac, area: Centro Storico, at: [41.8977, 12.4721], cuisine: [wine-bar, italian], price: 2,
      serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:00-24:00",
      why: "Pâtés, cheeses and 1,500 wines" }
  - { name: Roscioli, aka: [Salumeria Roscioli], area: Campo de' Fiori, at: [41.8942, 12.4742], cuisine: [roman, italian], price: 3,
      serves: [lunch, dinner], hours: "12:30-16:00,19:00-23:30", book: required,
      why: Carbonara beside the deli counter }
  - { name: Emma, aka: [Emma Pizzeria], area: Campo de' Fiori, at: [41.8946, 12.4752], cuisine: [pizza, italian], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-15:30,18:30-23:30", kids: great, book: advised,
      why: Wafer-thin pizza with very good toppings }
  - { name: Dar Filettaro, aka: [Dar Filettaro a Santa Barbara, Filetti di Baccalà], area: Campo de' Fiori, at: [41.8947, 12.4738], cuisine: [roman, seafood], price: 1,
      serves: [dinner], hours: "Mo-Sa 17:30-23:00; Aug off",
      why: Battered salt cod and little else }
  - { name: Voglia di Pizza, area: Campo de' Fiori, at: [41.8946, 12.4735], cuisine: [pizza, italian], price: 1,
      serves: [lunch, dinner], diets: [gluten-free, vegetarian], hours: "12:00-22:30", kids: great,
      why: Pizza and pasta that coeliacs can order }
  - { name: Ba'Ghetto, aka: [BaGhetto], area: Jewish Ghetto, at: [41.8927, 12.4775], cuisine: [roman-jewish], price: 2,
      serves: [lunch, dinner], diets: [kosher, vegetarian], hours: "Su-Th 12:00-23:00; Fr 12:00-15:00",
      why: Kosher Roman dishes and fried artichokes }
  - { name: Giggetto al Portico d'Ottavia, aka: [Da Giggetto], area: Jewish Ghetto, at: [41.8926, 12.4783], cuisine: [roman, roman-jewish], price: 3,
      serves: [lunch, dinner], hours: "Tu-Su 12:30-15:00,19:30-23:00",
      why: Courgette flowers among ancient columns }
  - { name: Da Enzo al 29, aka: [Da Enzo], area: Trastevere, at: [41.8881, 12.4778], cuisine: [roman], price: 2,
      serves: [lunch, dinner], hours: "Mo-Sa 12:15-15:00,19:00-23:00",
      why: "Ten tables, and cacio e pepe worth a wait",
      tip: "There are no bookings, so be in the queue half an hour before it opens." }
  - { name: Ai Marmi, aka: [Pizzeria ai Marmi, L'Obitorio], area: Trastevere, at: [41.8882, 12.4735], cuisine: [pizza], price: 1,
      serves: [dinner], diets: [vegetarian], hours: "Th-Tu 18:30-01:00", kids: great,
      why: Pizza and supplì on marble slabs }
  - { name: Checco er Carettiere, area: Trastevere, at: [41.8918, 12.4695], cuisine: [roman], price: 3,
      serves: [lunch, dinner], hours: "12:30-15:00,19:15-23:15",
      why: Oxtail and fritti in panelled rooms }
  - { name: Mama Eat, aka: [Mama Eat Trastevere], area: Trastevere, at: [41.8883, 12.4706], cuisine: [italian, pizza], price: 2,
      serves: [lunch, dinner], diets: [gluten-free, vegetarian], hours: "12:00-23:30", kids: great,
      why: A second kitchen just for gluten-free }
  - { name: Felice a Testaccio, aka: [Da Felice], area: Testaccio, at: [41.8790, 12.4775], cuisine: [roman], price: 3,
      serves: [lunch, dinner], hours: "12:30-15:30,19:00-23:30", book: required,
      why: Cacio e pepe tossed at your table }
  - { name: Flavio al Velavevodetto, area: Testaccio, at: [41.8765, 12.4760], cuisine: [roman], price: 2,
      serves: [lunch, dinner], hours: "12:30-15:00,19:45-23:00", book: advised,
      why: Rigatoni in a hill of Roman potsherds }
  - { name: Checchino dal 1887, aka: [Checchino], area: Testaccio, at: [41.8755, 12.4742], cuisine: [roman], price: 3,
      serves: [lunch, dinner], hours: "We-Su 12:30-15:00,19:30-23:00; Aug off", book: advised, kids: dull,
      why: The home of oxtail stew and Roman offal }
  - { name: Mordi e Vai, area: Testaccio, at: [41.8777, 12.4740], cuisine: [roman, sandwiches], price: 1,
      serves: [lunch], hours: "Mo-Sa 10:00-14:30",
      why: Braised beef rolls from a market stall }
  - { name: La Taverna dei Fori Imperiali, area: Monti, at: [41.8940, 12.4885], cuisine: [roman], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "We-Mo 12:30-15:00,19:30-22:30", book: advised,
      why: A family trattoria a minute from the Forum }
  - { name: Ai Tre Scalini, area: Monti, at: [41.8963, 12.4907], cuisine: [wine-bar, italian], price: 2,
      serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "12:30-24:00",
      why: Meatballs and wine behind a curtain of ivy }
  - { name: Hostaria da Nerone, aka: [Da Nerone], area: Ancient Rome, at: [41.8920, 12.4935], cuisine: [roman], price: 2,
      serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:00-23:00; Aug off",
      why: Plain Roman cooking above the Colosseum }
  - { name: Trattoria Luzzi, aka: [Luzzi], area: San Giovanni, at: [41.8893, 12.4965], cuisine: [roman, pizza], price: 1,
      serves: [lunch, dinner], diets: [vegetarian], hours: "Th-Tu 12:00-24:00", kids: great,
      why: "Cheap, noisy and close to the Colosseum" }
  - { name: Aroma, aka: [Aroma at Palazzo Manfredi], area: Ancient Rome, at: [41.8901, 12.4955], cuisine: [italian, fine-dining], price: 4,
      serves: [lunch, dinner], hours: "12:30-15:00,19:00-23:00", book: required, kids: dull,
      why: A tasting menu facing the Colosseum }
  - { name: Mercato Centrale, aka: [Mercato Centrale Roma], area: Esquilino, at: [41.8990, 12.5035], cuisine: [food-hall, italian], price: 1,
      serves: [breakfast, lunch, dinner, snack], diets: [vegetarian, vegan], hours: "07:30-23:30", kids: great,
      why: Good food counters inside Termini }
  - { name: Trattoria Monti, area: Esquilino, at: [41.8957, 12.5018], cuisine: [italian], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 13:00-14:45,20:00-22:45; Su 13:00-14:45; Aug off", book: advised,
      why: Marche cooking and an egg-yolk tortello }
  - { name: Himalaya's Kashmir, area: Esquilino, at: [41.8963, 12.5052], cuisine: [indian, pakistani], price: 1,
      serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-15:30,19:00-23:30",
      why: Halal tandoori near Piazza Vittorio }
  - { name: Colline Emiliane, area: Trevi, at: [41.9029, 12.4870], cuisine: [italian], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 12:45-14:45,19:30-22:45; Aug off", book: advised,
      why: Tortellini rolled by hand each morning }
  - { name: Piccolo Buco, area: Trevi, at: [41.9016, 12.4850], cuisine: [pizza], price: 2,
      serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-23:00",
      why: Puffy wood-fired pizza near the fountain }
  - { name: Il Margutta, aka: [Il Margutta RistorArte], area: Tridente, at: [41.9095, 12.4778], cuisine: [vegetarian, italian], price: 3,
      serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-15:30,19:00-23:00",
      why: "Meat-free since 1979, among the galleries" }
  - { name: Pastificio Guerra, aka: [Pastificio], area: Tridente, at: [41.9063, 12.4808], cuisine: [pasta, italian], price: 1,
      serves: [lunch], hours: "13:00-21:00",
      why: "Two fresh pastas a day, eaten standing" }
  - { name: Dal Bolognese, area: Tridente, at: [41.9100, 12.4757], cuisine: [italian], price: 4,
      serves: [lunch, dinner], hours: "Tu-Su 12:45-15:00,20:00-23:00", book: advised, kids: dull,
      why: Tagliatelle and people-watching }
  - { name: Pizzarium, aka: [Bonci Pizzarium, Bonci], area: Vatican, at: [41.9067, 12.4467], cuisine: [pizza], price: 1,
      serves: [lunch, snack], diets: [vegetarian], hours: "Tu-Sa 11:00-22:00; Su 11:00-15:00",
      why: Gabriele Bonci's pizza by the slice }
  - { name: Il Sorpasso, aka: [Sorpasso], area: Vatican, at: [41.9058, 12.4635], cuisine: [italian, wine-bar], price: 2,
      serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "Mo-Sa 09:00-24:00",
      why: Hand-cut ham and pasta near the castle }
  - { name: Arlù, aka: [Ristorante Arlù], area: Vatican, at: [41.9040, 12.4605], cuisine: [roman, italian], price: 2,
      serves: [lunch, dinner], hours: "Mo-Sa 11:30-22:00", book: advised,
      why: Home-made pasta close to St Peter's }
  - { name: L'Isola della Pizza, area: Vatican, at: [41.9085, 12.4575], cuisine: [pizza, roman], price: 2,
      serves: [lunch, dinner], diets: [vegetarian], hours: "Th-Tu 12:30-15:00,19:30-23:30", kids: great,
      why: Pizza and grilled meat for Prati families }
  - { name: Caffè delle Arti, area: Villa Borghese, at: [41.9170, 12.4810], cuisine: [italian, cafe], price: 3,
      serves: [lunch, snack], hours: "Tu-Su 09:00-23:00",
      why: A terrace beside the modern art gallery }
  - { name: Hostaria Antica Roma, area: Appian Way, at: [41.8475, 12.5270], cuisine: [roman], price: 3,
      serves: [lunch, dinner], hours: "Tu-Sa 12:30-15:00,19:30-22:30; Su 12:30-15:00", book: advised,
      why: "Ancient Roman recipes, served in a garden" }
  - { name: L'Archeologia, aka: [Ristorante L'Archeologia], area: Appian Way, at: [41.8553, 12.5170], cuisine: [italian], price: 3,
      serves: [lunch, dinner], hours: "We-Mo 12:30-15:00,20:00-23:00", book: advised,
      why: An old post house under a huge wisteria }
  - { name: Giolitti, area: Centro Storico, at: [41.9011, 12.4773], cuisine: [ice-cream], price: 1,
      serves: [snack], diets: [vegetarian], hours: "07:30-24:00", kids: great,
      why: "Gelato with whipped cream, since 1900",
      tip: "Pay at the till first, then take the receipt to the counter." }
  - { name: Sant'Eustachio Il Caffè, aka: [Sant'Eustachio], area: Centro Storico, at: [41.8982, 12.4754], cuisine: [cafe], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "07:30-24:00",
      why: Frothy espresso from wood-roasted beans,
      tip: It comes sugared unless you ask for it amaro. }
  - { name: Forno Campo de' Fiori, area: Campo de' Fiori, at: [41.8958, 12.4715], cuisine: [bakery], price: 1,
      serves: [breakfast, snack], diets: [vegetarian, vegan], hours: "Mo-Sa 07:30-14:30,16:45-20:00",
      why: "Pizza bianca, warm from the oven" }
  - { name: Regoli, aka: [Pasticceria Regoli], area: Esquilino, at: [41.8950, 12.5010], cuisine: [patisserie], price: 1,
      serves: [breakfast, snack], diets: [vegetarian], hours: "We-Mo 07:00-19:00",
      why: Cream-filled maritozzi since 1916 }
  - { name: Fatamorgana Monti, aka: [Fatamorgana], area: Monti, at: [41.8955, 12.4932], cuisine: [ice-cream], price: 1,
      serves: [snack], diets: [vegetarian, vegan, gluten-free], hours: "13:00-23:00", kids: great,
      why: "Odd flavours, with gluten-free cones" }
  - { name: Pasticceria Boccione, aka: [Boccione], area: Jewish Ghetto, at: [41.8930, 12.4767], cuisine: [bakery, roman-jewish], price: 1,
      serves: [snack], diets: [kosher, vegetarian], hours: "Su-Th 08:00-18:00; Fr 08:00-14:30",
      why: Burnt-topped ricotta and cherry tart }
  - { name: Il Goccetto, area: Campo de' Fiori, at: [41.8972, 12.4672], cuisine: [wine-bar], price: 2,
      serves: [drinks], hours: "Tu-Sa 12:00-24:00; Mo 17:00-24:00", kids: dull,
      why: Dozens of wines by the glass }
  - { name: Freni e Frizioni, area: Trastevere, at: [41.8912, 12.4713], cuisine: [bar], price: 2,
      serves: [drinks], diets: [vegetarian], hours: "18:30-02:00", kids: no,
      why: Aperitivo in a former garage }
dayTrips:
  - name: Tivoli
    at: [41.9633, 12.7958]
    by: train
    minutes: 80
    around: bus
    how: "Regional trains from Tiburtina take 40 to 60 minutes. Local bus 4 runs between the town and Hadrian's Villa, five kilometres below it."
    about: "A hill town of waterfalls, where an emperor and a cardinal each built a retreat from Rome."
    sights:
      - { name: Villa d'Este, aka: [Villa d'Este gardens],
          is: garden, at: [41.9631, 12.7960], fame: 4, minutes: 115, tags: [nature, architecture, history], setting: mixed, price: 2,
          hours: "Tu-Su 08:45-17:00; Mo 14:00-17:00; Apr-Sep Tu-Su 08:45-19:30; Apr-Sep Mo 14:00-19:30", kids: great, effort: moderate,
          why: "Hundreds of fountains, run by gravity",
          about: "A sixteenth-century garden that falls down the hillside in jets, cascades and cypress terraces.",
          tip: "The water organ plays every two hours from 10:30." }
      - { name: Hadrian's Villa, aka: [Villa Adriana],
          is: ruins, at: [41.9430, 12.7745], fame: 4, minutes: 140, tags: [history, architecture, nature], setting: outdoor, price: 2,
          hours: "09:00-17:00; Apr-Sep 09:00-19:00", best: morning, effort: moderate,
          why: An emperor's private city among olives,
          about: "Baths, libraries and statue-lined pools modelled on places that Hadrian had seen on his travels." }
      - { name: Villa Gregoriana, aka: [Parco Villa Gregoriana],
          is: hike, at: [41.9665, 12.8015], fame: 2, minutes: 80, tags: [nature, views], setting: outdoor, price: 2,
          hours: "Mar-Oct 10:00-18:00; Nov-Dec 15 10:00-16:00", effort: hard,
          why: A gorge walk beneath a Roman temple,
          about: A stepped path that drops past caves and a 100-metre waterfall and climbs out by the temple of Vesta. }
    eateries:
      - { name: Sibilla, aka: [Ristorante Sibilla], at: [41.9667, 12.8005], cuisine: [italian], price: 3,
          serves: [lunch, dinner], hours: "Tu-Su 12:30-15:00,19:30-22:30", book: advised,
          why: Tables beside two temples since 1720 }
  - name: Ostia Antica
    aka: [Ostia, Ancient Ostia]
    at: [41.7570, 12.2970]
    by: train
    minutes: 65
    around: bus
    how: "Take metro line B to Piramide and the Metromare train from Porta San Paolo, about 30 minutes, all on a city ticket."
    about: "Ancient Rome's port, preserved in river silt and shaded by pines, with few of Pompeii's crowds."
    sights:
      - { name: Ostia Antica excavations, aka: [Scavi di Ostia Antica, Parco Archeologico di Ostia Antica, Ostia Antica ruins],
          is: ruins, at: [41.7556, 12.2915], fame: 4, minutes: 210, tags: [history, architecture], setting: outdoor, price: 2,
          hours: "Tu-Su 08:30-16:30; Mar Tu-Su 08:30-17:15; Apr-Sep Tu-Su 08:30-19:00; Oct 1-Oct 24 Tu-Su 08:30-18:30", kids: great, effort: moderate, best: morning,
          why: A whole Roman town to roam,
          about: "Streets of flats, baths and warehouses, with a theatre, a bar counter and a twenty-seat latrine.",
          tip: "The best mosaics lie off the main street, beyond the forum." }
      - { name: Borgo of Ostia Antica, aka: [Castle of Julius II, Castello di Giulio II],
          is: quarter, at: [41.7592, 12.3018], fame: 2, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: A walled hamlet under a pope's castle,
          about: "Three rows of cottages and a Renaissance church, beside a fort that guarded the Tiber until the river moved." }
    eateries:
      - { name: Ristorante Monumento, aka: [Il Monumento], at: [41.7597, 12.3025], cuisine: [seafood, italian], price: 2,
          serves: [lunch, dinner], hours: "Tu-Su 12:30-15:00,20:00-22:30",
          why: Seafood spaghetti at the hamlet's gate }
  - name: Orvieto
    at: [42.7185, 12.1110]
    by: train
    minutes: 115
    around: bus
    how: "Trains from Termini take about 75 minutes, and a funicular climbs to the town from opposite the station."
    about: "An Umbrian town on a flat-topped cliff, with a great cathedral above and Etruscan tunnels below."
    sights:
      - { name: Orvieto Cathedral, aka: [Duomo di Orvieto],
          is: church, at: [42.7170, 12.1135], fame: 4, minutes: 75, tags: [art, religion, architecture], setting: indoor, price: 1,
          hours: "Mo-Sa 09:30-17:00; Apr-Sep Mo-Sa 09:30-19:00; Su 13:00-16:30",
          why: A gold façade and Signorelli's Apocalypse,
          about: A striped Gothic cathedral whose frescoes of the end of the world were studied by Michelangelo. }
      - { name: St Patrick's Well, aka: [Pozzo di San Patrizio],
          is: landmark, at: [42.7226, 12.1204], fame: 3, minutes: 40, tags: [architecture, history], setting: indoor, price: 1,
          hours: "10:00-17:00; Mar-Oct 09:00-19:00", kids: great, effort: hard,
          why: Two spiral stairs that never meet,
          about: "A siege well 53 metres deep, with 248 steps down and another 248 up, built wide enough for mules." }
      - { name: Orvieto Underground, aka: [Orvieto caves],
          is: activity, at: [42.7163, 12.1125], fame: 3, minutes: 60, tags: [history, adventure], setting: indoor, price: 1,
          hours: "11:00-13:15,16:00-18:15", kids: great, book: advised, effort: moderate,
          why: Etruscan wells and cliffside dovecotes,
          about: "A guided walk through two of the 1,200 caves dug under the houses, starting from the cathedral square." }
      - { name: Torre del Moro and the old town, aka: [Torre del Moro, Corso Cavour],
          is: viewpoint, at: [42.7186, 12.1106], fame: 2, minutes: 70, tags: [views, local-life, shopping], setting: mixed, price: 1,
          hours: "10:30-16:30; Mar-Oct 10:00-19:00", effort: moderate,
          why: Umbria from the top of the clock tower,
          about: A thirteenth-century tower at the crossing of streets full of pottery and wine shops. }
    eateries:
      - { name: Trattoria La Palomba, aka: [La Palomba], at: [42.7180, 12.1080], cuisine: [umbrian, italian], price: 2,
          serves: [lunch, dinner], hours: "Th-Tu 12:30-14:15,19:30-22:00", book: advised,
          why: "Pigeon, and pasta with black truffle" }
  - name: Castel Gandolfo
    aka: [Lake Albano, Castelli Romani]
    at: [41.7470, 12.6505]
    by: train
    minutes: 80
    around: taxi
    how: Trains for Albano Laziale leave Termini about hourly and take 45 minutes. The village is a steep ten minutes above the station.
    about: "The popes' summer village, on the rim of a crater lake and cooler than the city."
    sights:
      - { name: Papal Palace and gardens, aka: [Palace of Castel Gandolfo, Apostolic Palace of Castel Gandolfo, Barberini Gardens, Ville Pontificie],
          is: palace, at: [41.7472, 12.6503], fame: 3, minutes: 140, tags: [history, nature, religion], setting: mixed, price: 2,
          hours: "Mo,Tu,Th-Sa 09:00-14:00", best: morning, book: required, daylight: true,
          why: Papal terraces on an emperor's villa,
          about: "The summer residence and its clipped gardens, laid out over the ruins of Domitian's country house.",
          tip: "Opening changes with the season and when the pope is in residence, so book before you travel." }
      - { name: Castel Gandolfo village, aka: [Piazza della Libertà, San Tommaso da Villanova],
          is: quarter, at: [41.7465, 12.6508], fame: 2, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0,
          hours: "24/7", daylight: true,
          why: A Bernini church above a blue crater,
          about: "One street of porchetta shops and balconies, ending in a square with a fountain." }
      - { name: Lake Albano shore, aka: [Lago Albano, Lago di Castel Gandolfo],
          is: nature, at: [41.7560, 12.6570], fame: 2, minutes: 100, tags: [nature, beach], setting: outdoor, price: 0,
          hours: "24/7", kids: great, best: afternoon, effort: moderate,
          why: Pedalos and dark sand inside a volcano,
          about: A deep lake with summer lidos on its western side and a path through the woods beyond. }
    eateries:
      - { name: Pagnanelli, aka: [Antico Ristorante Pagnanelli], at: [41.7485, 12.6510], cuisine: [italian, seafood], price: 3,
          serves: [lunch, dinner], hours: "12:00-15:30,18:30-23:30", book: advised,
          why: "A balcony over the lake, since 1882" }
  - name: Pompeii
    aka: [Pompei]
    at: [40.7497, 14.4869]
    by: train
    minutes: 155
    around: bus
    how: "Take a fast train from Termini to Napoli Centrale, 70 minutes, then the Circumvesuviana to Pompei Scavi, 40 minutes. Book the fast train ahead."
    about: "The town that Vesuvius buried in AD 79, which makes a long but workable day from Rome."
    sights:
      - { name: Pompeii excavations, aka: [Scavi di Pompei, Pompeii Archaeological Park, Pompeii ruins],
          is: ruins, at: [40.7497, 14.4850], fame: 3, minutes: 240, tags: [history, art, architecture], setting: outdoor, price: 2,
          hours: "09:00-17:00; Apr-Oct 09:00-19:00", effort: moderate, book: required,
          why: A Roman town stopped on a single day,
          about: "Street after street of painted houses, bakeries and baths, with plaster casts of those who did not get away.",
          tip: "Tickets are named and limited each day. Bring a hat and water, and leave large bags behind." }
  - name: Santa Marinella
    aka: [Santa Severa]
    at: [42.0355, 11.8520]
    by: train
    minutes: 90
    around: train
    how: "Regional trains for Civitavecchia leave Termini, Ostiense and Trastevere about twice an hour."
    about: "The seaside town where Romans without a car go to swim, with a castle on the sand one stop nearer the city."
    sights:
      - { name: Santa Marinella beach, is: beach, at: [42.0335, 11.8545], fame: 3, minutes: 180, tags: [beach], setting: outdoor, price: 2,
          hours: "24/7", kids: great,
          why: A sheltered bay by the station,
          about: "A short curve of sand with calm, shallow water behind breakwaters.",
          tip: "In summer nearly all of it belongs to beach clubs, so expect to hire loungers." }
      - { name: Santa Severa Castle, aka: [Castello di Santa Severa], is: castle, at: [42.0158, 11.9568], fame: 2, minutes: 75,
          tags: [history, views], setting: mixed, price: 1, hours: "Sa,Su 10:00-16:00; Apr-Sep Tu-Su 10:00-17:00",
          why: A walled village at the water's edge,
          about: "A medieval fortress on the site of Pyrgi, the port of Etruscan Cerveteri." }
