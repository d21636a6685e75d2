# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
paris: >-
  the Eiffel Tower, the Louvre, the Mona Lisa, the Seine, Montmartre, Amélie, Emily in Paris,
  Ratatouille, boulevards, pavement cafés, zinc bars, brasseries, bistros, baguettes, butter,
  pastries, éclairs, macarons, berets, accordions, haute couture, Chanel, perfume, Versailles, Marie
  Antoinette, the French Revolution, Napoleon, Hemingway, the Left Bank, existentialists, the Moulin
  Rouge, cabaret, water lilies, Rodin, flâneurs, natural wine, flea markets, the City of Light, Les
  Misérables, snails, Roland Garros, châteaux, champagne, stained glass, gargoyles, catacombs,
  striped shirts, an iron tower, smoking on terraces, bookstalls by the river
nice: >-
  the Riviera, the Promenade des Anglais, pebble beaches, striped parasols, chilled rosé, Matisse,
  Chagall, Cannes, Antibes, Saint-Tropez, the corniche, convertibles, hilltop villages, salade
  niçoise, flower markets, perfume, the film festival, mimosa, Tender Is the Night
annecy: >-
  a turquoise lake, lake swimming, pedalos, flowered canals, paragliders, tartiflette, reblochon,
  Alpine cols, cycle paths, Savoie, cheese markets
avignon: >-
  Provence, lavender, sunflowers, cicadas, plane trees, boules, pétanque, chilled rosé, village
  markets, blue shutters, stone farmhouses, the Luberon, Van Gogh, Cézanne, Arles, the Pont du Gard,
  Roman Gaul, ochre villages, olive groves, antiques, the mistral, A Year in Provence, purple
  fields, bees and honey
bordeaux: >-
  claret, châteaux, grand cru, Saint-Émilion, the Médoc, merlot, cabernet, oysters, canelés, the
  Dune du Pilat, the Dordogne, duck confit, foie gras, the grape harvest, cognac
chamonix: >-
  Mont Blanc, crampons, ice axes, alpinists, off-piste, couloirs, cable cars, mountain huts, trail
  running, the UTMB, ice climbing, granite needles, ski touring, steep descents
lyon: >-
  bouchons, Bocuse, charcuterie, offal, quenelles, Beaujolais, Burgundy, silk weavers, the Festival
  of Lights, butter and cream, the birth of cinema
marseille: >-
  bouillabaisse, pastis, the calanques, a working port, fish markets, couscous, soap, Le Corbusier,
  boules
strasbourg: >-
  Alsace, Colmar, half-timbered houses, storks, geraniums, window boxes, riesling, choucroute, tarte
  flambée, Beauty and the Beast, Howl's Moving Castle, gingerbread houses
lille: >-
  the Braderie, mussels and chips, Flemish squares, estaminets, the Western Front, First World War
  trenches
montpellier: the Languedoc, the Camargue, flamingos, student squares
nantes: >-
  the mechanical elephant, Jules Verne, the Loire, muscadet, Brittany, crêpes and cider, salted
  butter, steampunk
toulouse: cassoulet, pink brick, Airbus, Concorde, rugby, the Canal du Midi, Carcassonne, Cathars
monaco: >-
  Monte Carlo, superyachts, supercars, tuxedos, James Bond, Casino Royale, Grace Kelly,
  millionaires, champagne, martinis, caviar, a street circuit, screaming engines, yachts in the
  harbour
london: >-
  Big Ben, Buckingham Palace, the royal family, the Crown Jewels, red buses, black cabs, the Tube,
  the West End, Sherlock Holmes, Paddington, Mary Poppins, Dickens, Shakespeare, the Tudors, Henry
  VIII, Churchill, Jack the Ripper, Notting Hill, Camden, Wimbledon, Wembley, Arsenal, Chelsea, Kew,
  free museums, Savile Row, Sunday roasts, curry houses, Abbey Road, punk, Ted Lasso, the Changing
  of the Guard, Peter Pan, gin, guards in bearskins, pie and mash, pomp and pageantry
edinburgh: >-
  the Fringe, stand-up comedy, the Military Tattoo, kilts, bagpipes, haggis, ceilidhs, closes and
  wynds, graveyards, Arthur's Seat, tweed, dark academia, Rebus, Burns Night, St Andrews, links
  golf, Mary Queen of Scots, soot-black stone, firesides, a castle on a rock, men in kilts
bath: >-
  Georgian crescents, the Regency, Jane Austen, Pride and Prejudice, Mr Darcy, Bridgerton, bonnets,
  period dramas, the Roman Baths, Stonehenge, stone circles, the Cotswolds, honey-coloured stone,
  tea rooms, Somerset cider, Glastonbury, narrowboats, honey-coloured cottages, village churches
belfast: >-
  the Titanic, the Giant's Causeway, the Troubles, political murals, shipyards, the Antrim coast,
  basalt columns
brighton: >-
  the pier, fish and chips, pebbles, deckchairs, beach huts, seagulls, amusement arcades, sticks of
  rock, the British seaside, white cliffs, the South Downs, Pride parades, rock pools, ice cream
cambridge: >-
  punting, colleges, choirs, evensong, bicycles, Newton, scholars, second-hand bookshops, tea rooms,
  a famous university
oxford: >-
  dreaming spires, colleges, old libraries, Inspector Morse, Tolkien, Narnia, Alice in Wonderland,
  punting, evensong, gowns, scholars, the Cotswolds, Blenheim, Brideshead, dark academia,
  second-hand bookshops, a famous university, honey-coloured cottages, Midsomer villages
cardiff: >-
  rugby, Welsh castles, male voice choirs, the Brecon Beacons, Doctor Who, coal mines, the Gower,
  Barry Island, rock pools
glasgow: >-
  Mackintosh, gigs, Celtic and Rangers, Loch Lomond, shipyards, the West Highland Way, curry houses
inverness: >-
  the Highlands, Skye, Glencoe, the Hebrides, heather, bothies, red deer, Highland cows, clans,
  Jacobites, Braveheart, standing stones, peat fires, salmon rivers, fly fishing, the North Coast
  500, ruined castles, steam trains, the Cairngorms, Macbeth, Skyfall, The Traitors, tweed, otters,
  single-track roads, misty glens, a lake monster
liverpool: the Beatles, Penny Lane, the Cavern, Anfield, the Mersey, docks, the Grand National
manchester: >-
  Old Trafford, Oasis, the Smiths, Joy Division, indie bands, cotton mills, the Industrial
  Revolution, Canal Street, the Peak District
york: >-
  the Minster, the Shambles, city walls, steam trains, tea rooms, the Yorkshire Dales, the moors,
  the Brontës, Wuthering Heights, Whitby, ruined abbeys, dry stone walls, evensong, James Herriot,
  fish and chips, second-hand bookshops, country pubs
dublin: >-
  Guinness, Temple Bar, James Joyce, Ulysses, Oscar Wilde, Yeats, the Book of Kells, St Patrick's
  Day, Georgian doors, snugs, U2, Normal People, shamrocks, stout, literary pubs, a pint of the
  black stuff
galway: >-
  the Cliffs of Moher, Connemara, the Aran Islands, the Wild Atlantic Way, fiddles, trad sessions,
  turf fires, woolly jumpers, stone walls, oysters, buskers, Gaelic, Celtic crosses, sheep, The
  Banshees of Inisherin, soft rain, pub singalongs
cork: >-
  the Blarney Stone, Kinsale, the Ring of Kerry, Irish roots, emigrant ships, farmhouse cheese,
  green fields, stout
amsterdam: >-
  canal houses, houseboats, bicycles, brown cafés, coffeeshops, cannabis, Anne Frank, the Night
  Watch, stroopwafels, herring, King's Day, Keukenhof, bulb fields, gouda, the red light district,
  gables, narrow houses, bridges, striped flower fields, wooden shoes, more bikes than people
rotterdam: cube houses, container ports, cranes, experimental buildings, Kinderdijk, Koolhaas
the-hague: Girl with a Pearl Earring, Escher, Delft pottery, Mondrian, North Sea dunes
utrecht: Miffy, wharf cellars, bicycles, quiet canals
bruges: >-
  swans, lace, belfries, carillons, pralines, chips with mayonnaise, Trappist monks, abbey brews,
  brown cafés, Van Eyck, Flemish painters, Flanders Fields, Ypres, First World War trenches, gables,
  horse-drawn carriages, canals, chocolate shops
brussels: >-
  Tintin, comic strips, Magritte, surrealists, lambic, sour beer, Trappist monks, abbey brews,
  frites, mussels, pralines, Art Nouveau, Waterloo, the European Parliament
ghent: Van Eyck, guild houses, abbey brews, cobbled classics, Flanders, quiet canals
antwerp: diamonds, Rubens, fashion designers, docks, Tomorrowland, printing presses
luxembourg: casemates, the Ardennes, the Battle of the Bulge, a tiny country, free public transport
berlin: >-
  the Wall, Checkpoint Charlie, the Stasi, spies, the Cold War, Berghain, warehouse raves, black
  clothes, currywurst, döner, squats, Bowie, Weimar cabaret, the Bauhaus, Nefertiti, kink clubs,
  flea markets, Spätis, abandoned buildings, the Third Reich, record shops
munich: >-
  Bavaria, beer gardens, dirndls, oompah bands, sausages, pork knuckle, Neuschwanstein, King Ludwig,
  BMW, Bayern, Dachau, the autobahn, fairy-tale castles, litre steins, beer tents, leather shorts,
  long benches, giant pretzels
cologne: Kölsch, a Gothic cathedral, Rhine castles, the Lorelei, Gamescom, the Nürburgring
dresden: Meissen porcelain, stollen, Saxon Switzerland, the Elbe, paddle steamers, nutcrackers
frankfurt: apple wine, the book fair, Goethe, bank towers, the Rheingau
hamburg: >-
  the Reeperbahn, St Pauli, docks, brick warehouses, model railways, fish sandwiches, sailors, a
  working port
heidelberg: >-
  a ruined castle, the Black Forest, cuckoo clocks, the Brothers Grimm, student taverns, Baden-Baden
leipzig: Bach, boys' choirs, Mendelssohn, artists' studios, church organs, goth festivals
nuremberg: >-
  lebkuchen, sausages, wooden toys, the Nazi trials, Dürer, Rothenburg, the Romantic Road,
  Playmobil, Bamberg, smoked beer
vienna: >-
  the Habsburgs, Sisi, Klimt, Schiele, Freud, Strauss, Schubert, Mahler, Haydn, waltzes, ball gowns,
  chandeliers, Lipizzaners, cakes, newspapers in cafés, The Third Man, Before Sunrise, wine taverns,
  boys' choirs, coffee and cake, concert halls, powdered wigs, dancing horses, ballrooms
salzburg: >-
  Mozart, Hallstatt, Julie Andrews, dirndls, Alpine meadows, salt mines, marionettes, Silent Night,
  the Eagle's Nest, singing nuns
innsbruck: >-
  the Tyrol, mountain huts, dumplings, schnapps, cable cars, Alpine meadows, cowbells, après-ski, St
  Anton, Kitzbühel, Krampus, wooden chalets
graz: Styria, pumpkin seed oil, a clock tower, red roofs
interlaken: >-
  the Eiger, the Jungfrau, Lauterbrunnen, Grindelwald, cows with bells, Alpine meadows, wildflowers,
  wooden chalets, Heidi, cog railways, red trains, snowy peaks, green valleys, Bollywood songs,
  DDLJ, Crash Landing on You, Rivendell, base jumping, alphorns, lake steamers, melted cheese,
  chocolate-box chalets
zermatt: >-
  the Matterhorn, Toblerone, the Glacier Express, red trains, car-free lanes, wooden chalets, summer
  skiing, marmots, the Haute Route, Alpine meadows, snowy peaks, melted cheese, a pyramid peak
lucerne: >-
  paddle steamers, covered bridges, Pilatus, Titlis, cog railways, William Tell, Swiss watches, cows
  with bells, punctual trains
zurich: Lindt, river swimming, Swiss watches, punctual trains, Dada, private banks
geneva: CERN, particle physics, watchmakers, the United Nations, Montreux, Lavaux
bern: arcades, a clock tower, Einstein, river swimming, Emmental, Paul Klee
basel: Art Basel, Vitra, Fasnacht, river swimming
andorra-la-vella: the Pyrenees, duty-free shops, beginners' slopes, a tiny country
