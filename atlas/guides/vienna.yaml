name: Vienna
aka: [Wien, Vienne, Viena]
depth: full
country: AT
region: europe
timeZone: Europe/Vienna
at: [48.2070, 16.3700]
categories: [city]
tagline: Palaces, Klimt and slow coffee
expect: >-
  Vienna has the palaces, picture galleries and opera house of an empire, in a tidy city where the trams come on time.
  The old centre is walkable, and vineyards begin at the end of the bus line. Entry fees add up quickly, and waiters can be brusque.
  Shops close on Sundays, the main opera and concert companies rest in July and August, and Advent weekends are very crowded.
highlights:
  - Klimt's Kiss at the Belvedere
  - A morning in the rooms and gardens of Schönbrunn
  - An hour over one coffee and a newspaper
  - A standing place at the State Opera
  - Young wine in a grower's courtyard
bestMonths: [4, 5, 6, 9, 10, 12]
nights: [3, 5]
climate:
  highC: [4, 6, 11, 17, 21, 25, 27, 27, 21, 15, 9, 4]
  lowC: [-1, 0, 3, 7, 11, 15, 17, 16, 12, 8, 4, 0]
  rainDays: [7, 7, 8, 6, 9, 8, 9, 8, 7, 7, 8, 8]
transport:
  mode: metro
  kmh: 24
  accessMinutes: 11
  advice: >-
    Walk inside the Ring and use the U-Bahn and trams beyond it. One Wiener Linien ticket covers them all, with buses and local
    trains in the city; buy it from a machine or the WienMobil app. There are no gates, but inspectors are frequent.
    The airport lies outside the city zone and needs an extra fare.
  links:
    - [Grinzing, Innere Stadt, bus, 50]
    - [Grinzing, Hofburg, bus, 55]
    - [Grinzing, MuseumsQuartier, bus, 55]
    - [Grinzing, Wieden, bus, 55]
areas:
  - { name: Innere Stadt, aka: [Old Town, First District], at: [48.2090, 16.3735], stay: true,
      about: "The lanes around the cathedral, close to everything and priced to match." }
  - { name: Hofburg, aka: [Ringstrasse, Rathaus], at: [48.2070, 16.3630],
      about: "The imperial palace and the parade of public buildings along the western Ring." }
  - { name: MuseumsQuartier, aka: [Neubau, Mariahilf], at: [48.2020, 16.3560], stay: true,
      about: "The big museums, with streets of small shops and restaurants rising behind them." }
  - { name: Wieden, aka: [Karlsplatz], at: [48.1985, 16.3670], stay: true,
      about: "A lived-in district just south of the opera, bordered by the main food market." }
  - { name: Landstrasse, aka: [Landstraße, Belvedere], at: [48.1970, 16.3860],
      about: "Embassies and Prince Eugene's gardens, between the Ring and the main station." }
  - { name: Leopoldstadt, aka: [Prater], at: [48.2180, 16.3900], stay: true,
      about: "The island between canal and river, once the Jewish quarter and mostly parkland." }
  - { name: Alsergrund, at: [48.2190, 16.3610],
      about: "The university and hospital district where Freud practised." }
  - { name: Schönbrunn, aka: [Hietzing], at: [48.1855, 16.3090],
      about: "The summer palace and its villa suburb, a quarter of an hour out on the U4." }
  - { name: Grinzing, aka: [Döbling, Heiligenstadt], at: [48.2590, 16.3440],
      about: "Wine villages on the slopes of the Vienna Woods." }
  - { name: Donaustadt, aka: [Kaisermühlen], at: [48.2360, 16.4150],
      about: "Office towers and bathing lakes on the far side of the Danube." }
  - { name: Simmering, at: [48.1560, 16.4380],
      about: "The south-eastern edge of town, at the end of the ride on tram 71." }
hubs:
  - { name: Vienna Airport, aka: [Flughafen Wien, Schwechat, Vienna International Airport], is: airport, code: VIE, at: [48.1203, 16.5631], by: train, minutes: 45,
      how: "Take the S7 or a Railjet into town and change to the U-Bahn. Check for replacement buses during track works." }
  - { name: Wien Hauptbahnhof, aka: [Vienna Central Station, Wien Hbf], is: station, at: [48.1852, 16.3761], by: metro, minutes: 20,
      how: "The U1 reaches Stephansplatz in three stops." }
  - { name: Wien Westbahnhof, is: station, at: [48.1967, 16.3378], by: metro, minutes: 20,
      how: "Ride the U3 towards Simmering as far as Stephansplatz." }
  - { name: Erdberg coach station, aka: [Vienna International Busterminal], is: coach, at: [48.1911, 16.4140], by: metro, minutes: 25,
      how: "A footbridge leads to Erdberg on the U3, ten minutes from the cathedral." }
dishes:
  - { name: Wiener schnitzel, for: meal, about: "Veal beaten thin and fried in a loose coat of crumbs, with potato salad." }
  - { name: Tafelspitz, for: meal, about: "Boiled beef in its broth, with chive sauce and apple horseradish." }
  - { name: Sachertorte, for: snack, diets: [vegetarian], about: "Dense chocolate cake with apricot jam, which needs its whipped cream." }
  - { name: apple strudel, for: snack, diets: [vegetarian], about: "Apples, raisins and buttered crumbs in pastry stretched paper-thin." }
  - { name: Kaiserschmarrn, for: meal, diets: [vegetarian], about: "A thick torn pancake with stewed plums, big enough to be lunch." }
  - { name: a Käsekrainer, for: snack, about: "A grilled sausage shot through with cheese, from a late-night stand." }
  - { name: a Melange, for: drink, diets: [vegetarian], about: "Coffee with frothed milk, brought on a tray with a glass of water." }
  - { name: Gemischter Satz, for: drink, about: "White wine from several grapes grown and pressed together within the city." }
sights:
  - { name: Schönbrunn Palace, aka: [Schloss Schönbrunn], is: palace, area: Schönbrunn, at: [48.1858, 16.3128], fame: 5, minutes: 100, tags: [history, architecture], setting: indoor, price: 3, hours: "08:30-17:00", best: morning, book: required,
      why: "Maria Theresa's summer house", about: "Forty of 1,441 rooms are shown, from Franz Joseph's iron bed to the mirrored Great Gallery.", tip: "Entry is timed, and the shortest ticket misses the best 18th-century rooms." }
  - { name: St Stephen's Cathedral, aka: [Stephansdom, Steffl], is: church, area: Innere Stadt, at: [48.2086, 16.3727], fame: 5, minutes: 60, tags: [architecture, religion, views], setting: indoor, price: 1, hours: "Mo-Sa 09:00-11:30,13:00-16:30; Su 13:00-16:30",
      why: "A Gothic spire and a zigzag roof", about: "The city's central church has a lace-like stone pulpit, catacombs and two towers to go up.", tip: "The north tower has a lift; the south has 343 steps." }
  - { name: Hofburg and Sisi Museum, aka: [Hofburg, Sisi Museum, Imperial Apartments], is: palace, area: Hofburg, at: [48.2077, 16.3661], fame: 5, minutes: 100, tags: [history, architecture], setting: indoor, price: 2, hours: "09:00-17:30", book: advised,
      why: "The Habsburgs' winter seat", about: "The rooms of Franz Joseph and Elisabeth, including the gymnastic rings in her doorway." }
  - { name: Upper Belvedere, aka: [Oberes Belvedere, Belvedere, Belvedere Palace], is: gallery, area: Landstrasse, at: [48.1915, 16.3809], fame: 5, minutes: 120, tags: [art, architecture], setting: indoor, price: 2, hours: "09:00-18:00", book: advised,
      why: "The Kiss, in a baroque palace", about: "Prince Eugene's hilltop reception house holds the largest collection of Klimt's paintings.", tip: "Afterwards, walk down through the gardens, which are free." }
  - { name: Kunsthistorisches Museum, aka: [KHM, Museum of Art History], is: museum, area: MuseumsQuartier, at: [48.2038, 16.3617], fame: 4, minutes: 165, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jun-Aug 10:00-18:00; Th 10:00-21:00; Dec 24 10:00-15:00",
      why: "A dozen Bruegels in one room", about: "The imperial collection of Titian, Velázquez and Vermeer, with Cellini's gold salt cellar downstairs." }
  - { name: Schönbrunn gardens and Gloriette, aka: [Schlosspark Schönbrunn, Gloriette], is: garden, area: Schönbrunn, at: [48.1815, 16.3104], fame: 4, minutes: 85, tags: [nature, views], setting: outdoor, price: 0, hours: "06:30-17:30; Apr-Sep 06:30-20:00", kids: great, effort: moderate,
      why: "Clipped avenues up to a colonnade", about: "Parterres, fountains and a summer maze below a hill that looks back over the city." }
  - { name: Vienna State Opera, aka: [Wiener Staatsoper], is: show, area: Innere Stadt, at: [48.2029, 16.3690], fame: 4, minutes: 180, tags: [music, architecture], setting: indoor, price: 4, hours: "18:45-22:00; Jul-Aug off; Dec 24 off", best: evening, kids: dull, book: required,
      why: "A different opera almost every night", about: "The house of 1869, whose pit players also make up the Vienna Philharmonic.", tip: "Cheap standing places go on sale on the day. Curtain times vary, so eat early." }
  - { name: Naschmarkt, is: market, area: Wieden, at: [48.1984, 16.3631], fame: 4, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-18:00; Jan 1,Jan 6,May 1,Aug 15,Oct 26,Nov 1,Dec 8,Dec 25,Dec 26 off", best: morning,
      why: "Half a kilometre of things to nibble", about: "Green stalls of cheese, spices and falafel, overlooked by Otto Wagner's tiled Majolica House.", tip: "A flea market joins the far end on Saturdays." }
  - { name: Giant Ferris Wheel, aka: [Wiener Riesenrad, Riesenrad], is: ride, area: Leopoldstadt, at: [48.2167, 16.3959], fame: 4, minutes: 45, tags: [views, history], setting: mixed, price: 2, hours: "10:30-19:45; Apr-Sep 10:00-21:45; Jan 7-Jan 24 off", best: sunset, kids: great,
      why: "The wheel from The Third Man", about: "Red wooden cabins have circled slowly over the Prater since 1897." }
  - { name: Albertina, is: gallery, area: Innere Stadt, at: [48.2046, 16.3682], fame: 4, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00; We,Fr 10:00-21:00; Dec 24 10:00-14:00",
      why: "Monet to Picasso above a bastion", about: "An archduke's palace with modern paintings, silk-hung state rooms and shows from a huge store of drawings." }
  - { name: Karlskirche, aka: [St Charles's Church], is: church, area: Wieden, at: [48.1983, 16.3719], fame: 4, minutes: 40, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:00-18:00; Su 12:00-18:00",
      why: "A dome between two Roman columns", about: "Fischer von Erlach's thank-offering for the end of the plague of 1713." }
  - { name: Graben and Kohlmarkt, aka: [Graben], is: quarter, area: Innere Stadt, at: [48.2087, 16.3698], fame: 4, minutes: 35, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "The walk from cathedral to palace", about: "Former court suppliers line two pedestrian streets around a writhing plague column." }
  - { name: State Hall of the National Library, aka: [Prunksaal, Austrian National Library], is: landmark, area: Hofburg, at: [48.2062, 16.3668], fame: 4, minutes: 40, tags: [architecture, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jun-Sep 10:00-18:00",
      why: "200,000 books under a painted dome", about: "A baroque library nearly 80 metres long, with walnut galleries and Venetian globes." }
  - { name: Schönbrunn Zoo, aka: [Tiergarten Schönbrunn], is: zoo, area: Schönbrunn, at: [48.1826, 16.3027], fame: 3, minutes: 180, tags: [animals, history], setting: outdoor, price: 3, hours: "09:00-16:30; Apr-Sep 09:00-18:30", kids: great,
      why: "The world's oldest zoo, with pandas", about: "Modern enclosures radiate from the pavilion where the imperial family took breakfast." }
  - { name: Leopold Museum, is: gallery, area: MuseumsQuartier, at: [48.2026, 16.3591], fame: 3, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "More Schiele than anywhere else", about: "The painting, furniture and anxieties of Vienna in 1900, gathered by an eye doctor." }
  - { name: Imperial Treasury, aka: [Kaiserliche Schatzkammer], is: museum, area: Hofburg, at: [48.2067, 16.3656], fame: 3, minutes: 75, tags: [history, art], setting: indoor, price: 2, hours: "We-Mo 09:00-17:30",
      why: "The crown of the Holy Roman Empire", about: "Regalia, Burgundian robes and a narwhal tusk long taken for a unicorn's horn." }
  - { name: Spanish Riding School, aka: [Spanische Hofreitschule], is: show, area: Hofburg, at: [48.2075, 16.3667], fame: 3, minutes: 60, tags: [animals, history], setting: indoor, price: 2, hours: "Tu-Fr 09:45-11:00; Jul 1-Aug 15,Dec 24-Jan 31 off", book: required,
      why: "Lipizzaners at morning exercise", about: "White stallions train to music beneath the chandeliers of a riding hall of 1735.", tip: "Dates are irregular, so check the calendar. The leaps are mostly kept for weekend performances." }
  - { name: Natural History Museum, aka: [Naturhistorisches Museum], is: museum, area: MuseumsQuartier, at: [48.2052, 16.3598], fame: 3, minutes: 130, tags: [science, animals], setting: indoor, price: 2, hours: "We-Mo 09:00-18:00; Jan 1,Dec 25 off", kids: great,
      why: "The Venus of Willendorf and meteorites", about: "Dinosaurs, gems and stuffed animals in their original painted halls." }
  - { name: Hundertwasser House, aka: [Hundertwasserhaus], is: landmark, area: Landstrasse, at: [48.2073, 16.3940], fame: 3, minutes: 25, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Council flats with trees on top", about: "A patchwork block of 1985 by a painter who hated straight lines, seen only from the street." }
  - { name: Prater funfair, aka: [Wurstelprater], is: theme-park, area: Leopoldstadt, at: [48.2163, 16.3990], fame: 3, minutes: 110, tags: [adventure, local-life], setting: outdoor, price: 2, hours: "Mar 15-Oct 12:00-22:00", kids: great,
      why: "Ghost trains and coasters, ride by ride", about: "An old fairground with no entry fee, beside a chestnut avenue over four kilometres long." }
  - { name: Musikverein, aka: [Wiener Musikverein, Golden Hall], is: show, area: Wieden, at: [48.2005, 16.3725], fame: 3, minutes: 135, tags: [music, architecture], setting: indoor, price: 4, hours: "19:15-21:45; Dec 24 off", best: evening, kids: dull, book: required,
      why: "The hall of the New Year's Concert", about: "A gilded shoebox of 1870 with famously rich sound.", tip: "In summer the programme is mostly Mozart played in wigs for visitors." }
  - { name: Secession Building, aka: [Secession, Wiener Secession], is: gallery, area: Wieden, at: [48.2004, 16.3659], fame: 3, minutes: 40, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Dec 25 off", kids: dull,
      why: "Klimt's Beethoven Frieze", about: "The breakaway artists' white hall of 1898, topped by a ball of gilt laurel." }
  - { name: Wien Museum, aka: [Vienna Museum], is: museum, area: Wieden, at: [48.1992, 16.3730], fame: 3, minutes: 110, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00; Jan 1,May 1,Dec 25 off", kids: great,
      why: "The city's story, with a copper whale", about: "A free spiral through two thousand years, ending at a terrace facing the Karlskirche." }
  - { name: City Hall and the Ring, aka: [Rathaus, Vienna City Hall, Rathausplatz], is: square, area: Hofburg, at: [48.2106, 16.3590], fame: 3, minutes: 40, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Gothic, Greek and baroque in a row", about: "The town hall, parliament and Burgtheater frame a square used for skating, summer films and a Christmas market." }
  - { name: Imperial Crypt, aka: [Kaisergruft, Kapuzinergruft], is: landmark, area: Innere Stadt, at: [48.2056, 16.3702], fame: 3, minutes: 40, tags: [history, religion], setting: indoor, price: 2, hours: "10:00-18:00", kids: dull,
      why: "Twelve emperors in metal coffins", about: "The family vault beneath the Capuchin church, decorated with crowned skulls." }
  - { name: MuseumsQuartier courtyards, aka: [MuseumsQuartier, MQ], is: square, area: MuseumsQuartier, at: [48.2033, 16.3588], fame: 3, minutes: 50, tags: [local-life, nightlife, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "An evening out in the imperial stables", about: "People lounge on big plastic benches between the museums, with bars along the walls." }
  - { name: St Peter's Church, aka: [Peterskirche], is: church, area: Innere Stadt, at: [48.2093, 16.3699], fame: 3, minutes: 20, tags: [architecture, religion, music], setting: indoor, price: 0, hours: "09:00-17:00; Su 12:30-17:00",
      why: "An oval of gold just off the Graben", about: "A compact baroque church that gives free organ recitals on most afternoons." }
  - { name: Stadtpark, is: park, area: Innere Stadt, at: [48.2040, 16.3795], fame: 3, minutes: 35, tags: [nature, music], setting: outdoor, price: 0, hours: "24/7",
      why: "The golden Johann Strauss", about: "An English-style park on the river Wien, dotted with statues of composers." }
  - { name: House of Music, aka: [Haus der Musik], is: museum, area: Innere Stadt, at: [48.2040, 16.3731], fame: 3, minutes: 95, tags: [music, science], setting: indoor, price: 2, hours: "10:00-22:00; Dec 24 10:00-18:00", kids: great,
      why: "Conduct the Philharmonic on a screen", about: "Sound experiments and rooms on the great composers, reached by a staircase that plays like a piano." }
  - { name: Kahlenberg, is: viewpoint, area: Grinzing, at: [48.2745, 16.3355], fame: 3, minutes: 70, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, daylight: true,
      why: "Vineyards, the Danube and the city", about: "The hill from which a relief army broke the Ottoman siege in 1683, served by bus 38A.", tip: "The walk down through the vines to Nussdorf takes about an hour." }
  - { name: Grinzing wine taverns, aka: [Grinzing, Heurigen], is: nightlife, area: Grinzing, at: [48.2556, 16.3420], fame: 3, minutes: 100, tags: [food, music, local-life], setting: mixed, price: 2, hours: "Mar-Dec 16:00-23:00; Dec 24-Dec 26 off", best: evening, kids: dull,
      why: "This year's wine by the mug", about: "Low village houses hang out a pine branch when they are pouring." }
  - { name: Sigmund Freud Museum, is: museum, area: Alsergrund, at: [48.2187, 16.3631], fame: 3, minutes: 70, tags: [history, science], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "Berggasse 19, without the couch", about: "The flat and consulting rooms that he used for 47 years before fleeing to London." }
  - { name: Central Cemetery, aka: [Zentralfriedhof, Vienna Central Cemetery], is: park, area: Simmering, at: [48.1540, 16.4418], fame: 3, minutes: 85, tags: [history, music, nature], setting: outdoor, price: 0, hours: "08:00-17:00; Apr-Sep 07:00-19:00",
      why: "Beethoven, Schubert and Brahms", about: "A burial ground so large that it has its own bus, and deer among the old Jewish graves.", tip: "Enter by Gate 2 for the composers in Group 32A." }
  - { name: Volksgarten, is: garden, area: Hofburg, at: [48.2082, 16.3615], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "07:00-17:30; Apr-Oct 07:00-21:00",
      why: "Thousands of roses in May and June", about: "Laid out where Napoleon blew up the ramparts, around a small Greek temple." }
  - { name: Kunst Haus Wien, aka: [KunstHausWien, Museum Hundertwasser], is: gallery, area: Landstrasse, at: [48.2111, 16.3934], fame: 2, minutes: 75, tags: [art, architecture], setting: indoor, price: 2, hours: "10:00-18:00",
      why: "Spiral paintings over uneven floors", about: "Hundertwasser's own conversion of a chair factory shows his life's work." }
  - { name: MAK, aka: [Museum of Applied Arts, Museum für angewandte Kunst], is: museum, area: Innere Stadt, at: [48.2076, 16.3816], fame: 2, minutes: 90, tags: [art, history], setting: indoor, price: 2, hours: "Tu 10:00-21:00; We-Su 10:00-18:00", kids: dull,
      why: "Bentwood and the Wiener Werkstätte", about: "Furniture, glass and textiles arranged round an arcaded court on the Ring." }
  - { name: Mozarthaus Vienna, aka: [Mozart House, Figarohaus], is: museum, area: Innere Stadt, at: [48.2081, 16.3750], fame: 2, minutes: 65, tags: [music, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "The flat where Figaro was written", about: "His only surviving Viennese home, sparsely furnished and explained by audio guide." }
  - { name: Technical Museum, aka: [Technisches Museum Wien, Vienna Technical Museum], is: museum, area: Schönbrunn, at: [48.1909, 16.3181], fame: 2, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "10:00-18:00; Jan 1,Dec 24,Dec 25,Dec 31 off", kids: great,
      why: "Steam engines and Sisi's railway coach", about: "Halls of working machines, with a model coal mine and play areas for small children." }
  - { name: Haus des Meeres, aka: [House of the Sea], is: aquarium, area: MuseumsQuartier, at: [48.1976, 16.3529], fame: 2, minutes: 110, tags: [animals, views], setting: indoor, price: 2, hours: "09:00-20:00; Dec 24 09:00-15:00", kids: great,
      why: "Sharks in an anti-aircraft tower", about: "Eleven floors of tanks and free-roaming monkeys inside wartime concrete, with a roof terrace." }
  - { name: Butterfly House and Burggarten, aka: [Schmetterlinghaus, Burggarten], is: garden, area: Hofburg, at: [48.2053, 16.3665], fame: 2, minutes: 40, tags: [animals, nature], setting: mixed, price: 1, hours: "10:00-15:45; Apr-Oct 10:00-16:45", kids: great,
      why: "Tropical wings in the emperor's garden", about: "One end of an art nouveau glasshouse, above the lawn where Mozart's statue stands." }
  - { name: Judenplatz, aka: [Judenplatz Holocaust Memorial], is: square, area: Innere Stadt, at: [48.2117, 16.3695], fame: 2, minutes: 20, tags: [history, religion], setting: outdoor, price: 0, hours: "24/7",
      why: "A library that cannot be entered", about: "Rachel Whiteread's memorial to 65,000 Austrian Jews stands over the remains of a medieval synagogue." }
  - { name: Jewish Museum Vienna, aka: [Jüdisches Museum Wien], is: museum, area: Innere Stadt, at: [48.2072, 16.3692], fame: 2, minutes: 75, tags: [history, religion], setting: indoor, price: 2, hours: "Su-Fr 10:00-18:00", kids: dull,
      why: "A community lost and begun again", about: "The story starts in 1945 and works back, with objects saved from burnt synagogues." }
  - { name: Votive Church, aka: [Votivkirche], is: church, area: Alsergrund, at: [48.2153, 16.3594], fame: 2, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "Tu-Sa 11:00-17:00",
      why: "Twin spires for a failed assassination", about: "A French-looking Gothic church raised after Franz Joseph survived a knife attack in 1853." }
  - { name: Austrian Parliament, aka: [Parlament, Austrian Parliament Building], is: landmark, area: Hofburg, at: [48.2081, 16.3590], fame: 2, minutes: 80, tags: [architecture, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Jan 1,Jan 6,May 1,Aug 15,Nov 1,Dec 8,Dec 24-Dec 26,Dec 31 off", kids: dull, book: required,
      why: "A free tour behind Athena's back", about: "Theophil Hansen's marble halls include the chamber where the empire's deputies argued in many languages.", tip: "Register online and bring photo identification." }
  - { name: Museum of Military History, aka: [Heeresgeschichtliches Museum], is: museum, area: Landstrasse, at: [48.1854, 16.3875], fame: 2, minutes: 110, tags: [history], setting: indoor, price: 1, hours: "09:00-17:00; Jan 1,May 1,Nov 1,Dec 24,Dec 25,Dec 31 off",
      why: "The car from Sarajevo, 1914", about: "Ottoman trophies and Franz Ferdinand's bloodstained tunic in a Moorish-style arsenal." }
  - { name: mumok, aka: [Museum moderner Kunst], is: gallery, area: MuseumsQuartier, at: [48.2037, 16.3578], fame: 2, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Dec 24 off", kids: dull,
      why: "Pop art and Actionism in a basalt block", about: "Changing selections from the national collection of post-war art." }
  - { name: Danube Tower, aka: [Donauturm], is: viewpoint, area: Donaustadt, at: [48.2403, 16.4101], fame: 2, minutes: 65, tags: [views], setting: mixed, price: 2, hours: "10:00-21:00; Jan 7-Jan 31 off", best: sunset, kids: great,
      why: "Austria's tallest tower, with a slide", about: "A concrete needle of 1964 whose deck stands 150 metres above a park." }
  - { name: Old Danube, aka: [Alte Donau], is: boat, area: Donaustadt, at: [48.2385, 16.4270], fame: 2, minutes: 100, tags: [nature, beach, local-life], setting: outdoor, price: 2, hours: "May-Sep 10:00-20:00", kids: great, daylight: true,
      why: "Hire a boat and swim off the side", about: "A cut-off arm of the river, ringed by lidos and allotment cottages." }
  - { name: Danube Canal, aka: [Donaukanal], is: nightlife, area: Innere Stadt, at: [48.2125, 16.3785], fame: 2, minutes: 70, tags: [nightlife, art], setting: outdoor, price: 1, hours: "May-Sep 17:00-24:00", best: evening, kids: dull,
      why: "Deckchair bars and legal graffiti", about: "The towpaths below Schwedenplatz fill on warm nights." }
  - { name: Spittelberg, is: quarter, area: MuseumsQuartier, at: [48.2035, 16.3548], fame: 2, minutes: 40, tags: [local-life, architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Biedermeier lanes behind the museums", about: "A few cobbled streets of inns and craft shops, with their own market in Advent." }
  - { name: Jesuit Church, aka: [Jesuitenkirche, University Church], is: church, area: Innere Stadt, at: [48.2090, 16.3776], fame: 2, minutes: 25, tags: [art, religion], setting: indoor, price: 0, hours: "09:00-18:00; Su 13:00-18:00",
      why: "A dome that is only paint", about: "Andrea Pozzo's illusion works from one pale stone in the floor of the nave." }
  - { name: Anker Clock, aka: [Ankeruhr, Hoher Markt], is: landmark, area: Innere Stadt, at: [48.2108, 16.3737], fame: 2, minutes: 15, tags: [art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Twelve figures parade at noon", about: "An art nouveau clock that bridges two insurance buildings on the oldest square." }
  - { name: Weltmuseum Wien, aka: [Museum of Ethnology], is: museum, area: Hofburg, at: [48.2052, 16.3636], fame: 2, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Tu,Th-Su 10:00-18:00",
      why: "The last Aztec feather headdress", about: "Objects from Habsburg expeditions and Cook's voyages, in the same wing as the imperial armoury." }
  - { name: Palm House, aka: [Palmenhaus Schönbrunn], is: garden, area: Schönbrunn, at: [48.1847, 16.3030], fame: 2, minutes: 40, tags: [nature, architecture], setting: indoor, price: 1, hours: "10:00-17:00",
      why: "Three climates under curved iron", about: "A glasshouse of 1882 with 45,000 panes, welcome on a cold day." }
  - { name: Imperial Carriage Museum, aka: [Kaiserliche Wagenburg], is: museum, area: Schönbrunn, at: [48.1861, 16.3090], fame: 2, minutes: 45, tags: [history], setting: indoor, price: 2, hours: "10:00-16:00; Mar 15-Nov 09:00-17:00",
      why: "Gilded coaches and a black hearse", about: "The court's vehicles, down to the children's carts, in the old winter riding school." }
  - { name: Beethoven Museum, aka: [Heiligenstadt Testament House], is: museum, area: Grinzing, at: [48.2546, 16.3561], fame: 2, minutes: 55, tags: [music, history], setting: indoor, price: 1, hours: "Fr-Su 10:00-13:00,14:00-17:00; Jan 1,May 1,Dec 25 off", kids: dull,
      why: "Where he faced his deafness", about: "A village baker's house linked with the despairing letter that he wrote in 1802." }
  - { name: Augarten, is: park, area: Leopoldstadt, at: [48.2245, 16.3775], fame: 2, minutes: 50, tags: [nature, history], setting: outdoor, price: 0, hours: "07:30-17:00; Apr-Sep 07:00-20:00", kids: great,
      why: "Baroque avenues and two flak towers", about: "A formal park that also houses the porcelain works and the Boys' Choir." }
  - { name: Albertina Modern, aka: [Künstlerhaus], is: gallery, area: Wieden, at: [48.2009, 16.3713], fame: 2, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "10:00-18:00; Dec 24 10:00-14:00", kids: dull,
      why: "Art after 1945 on Karlsplatz", about: "Large temporary shows in the Ringstrasse home of the artists' association.", tip: "It closes between exhibitions, so check the dates." }
  - { name: Vienna Furniture Museum, aka: [Möbelmuseum Wien, Hofmobiliendepot, Imperial Furniture Collection], is: museum, area: MuseumsQuartier, at: [48.1982, 16.3455], fame: 1, minutes: 80, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "The Habsburgs' lumber room", about: "Spare thrones, cradles and spittoons in rows, followed by Biedermeier interiors." }
  - { name: Narrenturm, aka: [Fools' Tower], is: museum, area: Alsergrund, at: [48.2183, 16.3530], fame: 1, minutes: 60, tags: [science, history], setting: indoor, price: 1, hours: "Th,Fr 10:00-15:00; Sa 12:00-15:00; Dec 24-Jan 1 off", kids: no,
      why: "Pathology in a round asylum", about: "Wax models and preserved organs fill the cells of a mental hospital of 1784." }
  - { name: Servitenviertel and Strudlhof Steps, aka: [Strudlhofstiege, Servitenviertel], is: quarter, area: Alsergrund, at: [48.2221, 16.3610], fame: 1, minutes: 45, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Food shops and a staircase from a novel", about: "A quiet church square near Freud's flat, a few blocks from lamp-lit art nouveau ramps." }
  - { name: University Botanical Garden, aka: [Botanischer Garten der Universität Wien], is: garden, area: Landstrasse, at: [48.1925, 16.3838], fame: 1, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "10:00-16:00; Apr-Sep 10:00-18:00; Dec 24-Jan 6 off",
      why: "A bamboo grove beside the Belvedere", about: "Teaching beds and old trees, begun as a medicinal garden in 1754." }
  - { name: Globe Museum, aka: [Globenmuseum], is: museum, area: Hofburg, at: [48.2097, 16.3652], fame: 1, minutes: 45, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Earth and heavens, 250 times over", about: "Globes by Mercator and Coronelli, on one ticket with a small museum of Esperanto." }
  - { name: Loos American Bar, aka: [Loosbar, American Bar], is: nightlife, area: Innere Stadt, at: [48.2073, 16.3712], fame: 2, minutes: 55, tags: [nightlife, architecture], setting: indoor, price: 2, hours: "17:00-02:00", best: evening, kids: no,
      why: "A cocktail in 27 square metres", about: "Adolf Loos made this onyx and mahogany room look endless with mirrors in 1908." }
  - { name: Karmelitermarkt, is: market, area: Leopoldstadt, at: [48.2176, 16.3771], fame: 1, minutes: 35, tags: [food, local-life], setting: outdoor, price: 0, hours: "Tu-Sa 08:00-14:00; Jan 1,Jan 6,May 1,Aug 15,Oct 26,Nov 1,Dec 8,Dec 25,Dec 26 off", best: morning,
      why: "Breakfast among the farmers' vans", about: "A small local market that is liveliest on Saturdays." }
eateries:
  - { name: Figlmüller, aka: [Figlmüller Wollzeile], area: Innere Stadt, at: [48.2092, 16.3749], cuisine: [austrian], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: required,
      why: "Pork schnitzel wider than its plate" }
  - { name: Plachutta Wollzeile, area: Innere Stadt, at: [48.2075, 16.3793], cuisine: [austrian], price: 3, serves: [lunch, dinner], hours: "11:30-23:00", book: advised,
      why: "Tafelspitz in a copper pan" }
  - { name: Demel, area: Hofburg, at: [48.2086, 16.3672], cuisine: [cafe, dessert], price: 3, serves: [snack], diets: [vegetarian], hours: "10:00-19:00", kids: great,
      why: "Cakes from the court confectioner" }
  - { name: Café Sacher, area: Innere Stadt, at: [48.2039, 16.3698], cuisine: [cafe, dessert], price: 3, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-22:00", book: advised,
      why: "The torte, at its own hotel" }
  - { name: Café Sperl, area: MuseumsQuartier, at: [48.1999, 16.3611], cuisine: [cafe, austrian], price: 2, serves: [breakfast, lunch, snack], hours: "Mo-Sa 08:00-21:00",
      why: "Billiards and newspapers since 1880" }
  - { name: Café Landtmann, area: Hofburg, at: [48.2116, 16.3615], cuisine: [cafe, austrian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:30-22:00",
      why: "Freud's café, beside the Burgtheater" }
  - { name: Café Hawelka, area: Innere Stadt, at: [48.2078, 16.3701], cuisine: [cafe], price: 2, serves: [snack, drinks], hours: "Mo-Sa 10:00-23:00; Su 10:00-20:00",
      why: "Jam buns in a dim writers' haunt" }
  - { name: Trzesniewski, area: Innere Stadt, at: [48.2080, 16.3704], cuisine: [sandwiches], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "Mo-Sa 09:00-18:00",
      why: "Tiny rye slices and a tinier beer" }
  - { name: Bitzinger, aka: [Bitzinger Würstelstand], area: Innere Stadt, at: [48.2042, 16.3687], cuisine: [street-food], price: 1, serves: [lunch, snack], hours: "09:00-02:00",
      why: "The sausage stand behind the opera" }
  - { name: Zum Schwarzen Kameel, area: Innere Stadt, at: [48.2103, 16.3680], cuisine: [austrian], price: 3, serves: [lunch, dinner, drinks], hours: "09:00-23:00",
      why: "Ham and horseradish at a crowded bar" }
  - { name: Griechenbeisl, area: Innere Stadt, at: [48.2107, 16.3771], cuisine: [austrian], price: 3, serves: [lunch, dinner], hours: "12:00-22:30", book: advised,
      why: "Goulash in a 15th-century inn" }
  - { name: Wrenkh, area: Innere Stadt, at: [48.2100, 16.3725], cuisine: [austrian, vegetarian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:00-22:00",
      why: "Vegetables first, near the cathedral" }
  - { name: Glacis Beisl, area: MuseumsQuartier, at: [48.2031, 16.3568], cuisine: [austrian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", book: advised,
      why: "A walnut-shaded garden behind the MQ" }
  - { name: Neni am Naschmarkt, area: Wieden, at: [48.1981, 16.3620], cuisine: [middle-eastern], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 09:00-22:00",
      why: "Shakshuka and hummus in the market" }
  - { name: Salm Bräu, area: Landstrasse, at: [48.1966, 16.3808], cuisine: [austrian, pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-23:00",
      why: "Ribs and house beer by the Belvedere" }
  - { name: Steirereck, area: Landstrasse, at: [48.2045, 16.3814], cuisine: [austrian, fine-dining], price: 4, serves: [lunch, dinner], hours: "Mo-Fr 11:30-15:00,18:30-23:00; Jul 25-Aug 20,Dec 23-Jan 7 off", book: required, kids: no,
      why: "Austria's most lauded kitchen" }
  - { name: Schweizerhaus, area: Leopoldstadt, at: [48.2141, 16.4020], cuisine: [austrian, beer-garden], price: 2, serves: [lunch, dinner, drinks], hours: "Mar 15-Oct 11:00-23:00", kids: great,
      why: "Crisp pork knuckle at the funfair" }
  - { name: Mayer am Pfarrplatz, area: Grinzing, at: [48.2548, 16.3587], cuisine: [austrian, wine-tavern], price: 2, serves: [lunch, dinner, drinks], hours: "Mo-Fr 16:00-23:00; Sa,Su 12:00-23:00",
      why: "A wine tavern where Beethoven lodged" }
  - { name: Brandauers Schlossbräu, area: Schönbrunn, at: [48.1863, 16.3015], cuisine: [austrian, pub], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", kids: great,
      why: "An old dance hall by the zoo gate" }
  - { name: Café Dommayer, area: Schönbrunn, at: [48.1877, 16.2970], cuisine: [cafe, austrian], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "08:00-20:00",
      why: "Hietzing's garden coffee house" }
dayTrips:
  - name: Wachau Valley
    aka: [Wachau, Melk]
    at: [48.2270, 15.3320]
    by: train
    minutes: 80
    how: "Take a train to Melk, go downstream by bus or, from April to October, by boat, and return by train from Krems."
    about: "A stretch of the Danube between terraced vineyards and apricot orchards. Much of it shuts in winter."
    sights:
      - { name: Melk Abbey, aka: [Stift Melk], is: church, at: [48.2285, 15.3335], fame: 4, minutes: 110, tags: [architecture, religion, history], setting: indoor, price: 2, hours: "Apr-Oct 09:00-17:00", best: morning,
          why: "A yellow monastery on a river cliff", about: "A working Benedictine house with a frescoed library and a church thick with gold." }
      - { name: Dürnstein, is: quarter, at: [48.3953, 15.5200], fame: 4, minutes: 60, tags: [architecture, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "A blue church tower among the vines", about: "One walled street of wine taverns and apricot shops on a bend of the river." }
      - { name: Dürnstein Castle, aka: [Burgruine Dürnstein], is: ruins, at: [48.3979, 15.5219], fame: 3, minutes: 70, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: hard, kids: great,
          why: "Richard the Lionheart's prison", about: "Broken walls on a crag, a steep 25 minutes above the village." }
  - name: Bratislava
    aka: [Pressburg]
    at: [48.1435, 17.1085]
    by: train
    minutes: 95
    around: tram
    how: "Trains leave the Hauptbahnhof hourly, and in season a fast boat goes from Schwedenplatz. Carry your passport."
    about: "Slovakia's capital has a small old town and a castle above the Danube, and uses the euro."
    sights:
      - { name: Bratislava Old Town, aka: [Hlavné námestie], is: quarter, at: [48.1435, 17.1083], fame: 4, minutes: 90, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
          why: "Pastel palaces below St Michael's Gate", about: "Traffic-free lanes around the old town hall, with bronze figures on the corners." }
      - { name: Bratislava Castle, aka: [Bratislavský hrad], is: castle, at: [48.1422, 17.1002], fame: 4, minutes: 90, tags: [history, views], setting: mixed, price: 2, hours: "We-Mo 10:00-18:00; Jan 1,Dec 24,Dec 25 off", effort: moderate,
          why: "A view into Austria and Hungary", about: "A white four-towered palace with a history museum and a baroque garden." }
      - { name: St Martin's Cathedral, aka: [Dóm svätého Martina], is: church, at: [48.1419, 17.1050], fame: 3, minutes: 25, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Fr 09:00-11:30,13:00-16:00; Sa 09:00-11:30; Su 13:45-16:00",
          why: "Where Hungary's kings were crowned", about: "A Gothic church with a gilded crown in place of a cross on its spire." }
    eateries:
      - { name: Slovak Pub, at: [48.1483, 17.1118], cuisine: [slovak], price: 1, serves: [lunch, dinner], hours: "12:00-22:00",
          why: "Dumplings with sheep's cheese" }
  - name: Baden bei Wien
    aka: [Baden]
    at: [48.0075, 16.2345]
    by: train
    minutes: 50
    how: "Regional trains from the Hauptbahnhof take about 25 minutes; the Badner Bahn tram from the opera takes an hour."
    about: "The court's sulphur spa, a Biedermeier town at the edge of the Vienna Woods."
    sights:
      - { name: Baden Kurpark, aka: [Kurpark Baden], is: park, at: [48.0112, 16.2350], fame: 3, minutes: 70, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Flower beds that climb into forest", about: "Paths rise from the casino and bandstand to a small temple dedicated to Beethoven." }
      - { name: Römertherme, is: spa, at: [48.0083, 16.2295], fame: 3, minutes: 135, tags: [wellness], setting: indoor, price: 2, hours: "10:00-21:00; Dec 24 off", kids: great,
          why: "Warm pools under a hanging glass roof", about: "Public baths with an outdoor basin of the town's sulphur water." }
      - { name: Beethoven House Baden, aka: [Beethovenhaus Baden], is: museum, at: [48.0082, 16.2327], fame: 2, minutes: 50, tags: [music, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Dec 24,Dec 31 off",
          why: "Summer lodgings of the Ninth Symphony", about: "A few small rooms where he composed while taking the cure." }
